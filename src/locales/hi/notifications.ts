import type { notifications as english } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof english> = {
  title: 'सूचनाएँ',
  openUnread: 'सूचनाएँ, {{count}} नई',
  unread: 'नई',
  emptyTitle: 'अभी कोई सूचना नहीं',
  emptyMessage: 'बुलावे, अर्ज़ी के जवाब और आस-पास के नए काम यहाँ दिखेंगे।',
  referralMessage: 'वॉलेट में देखें कि कितने लोग जुड़े।',
  types: {
    invitation: 'आपको काम पर बुलाया है',
    shortlisted: 'आपका नाम सूची में आ गया',
    hired: 'आपको काम मिल गया',
    rejected: 'इस बार काम नहीं मिला',
    job_cancelled: 'आपका काम रद्द हो गया',
    report_outcome: 'आपकी शिकायत का जवाब आया',
    referral: 'आपके लिंक से कोई जुड़ा',
    job_alert: 'आस-पास नया काम आया',
  },
};
