import type { navigation as english } from '../en/navigation';
import type { Translation } from '../types';

export const navigation: Translation<typeof english> = {
  tabs: {
    Jobs: 'काम',
    MyJobs: 'मेरे काम',
    Wallet: 'वॉलेट',
    Schemes: 'योजनाएँ',
    Profile: 'प्रोफ़ाइल',
  },
  tabWithInvitations_one: '{{label}}, {{count}} नया बुलावा',
  tabWithInvitations_other: '{{label}}, {{count}} नए बुलावे',
  crash: {
    title: 'कुछ गड़बड़ हो गई',
    message: 'आपका खाता और आपकी अर्ज़ियाँ सुरक्षित हैं। आगे बढ़ने के लिए ऐप फिर से खोलें।',
    restart: 'फिर से खोलें',
  },
};
