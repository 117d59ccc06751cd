import type { wallet as english } from '../en/wallet';
import type { Translation } from '../types';

export const wallet: Translation<typeof english> = {
  title: 'वॉलेट',
  balance: 'बैलेंस',
  notCash: 'इसे नकद नहीं निकाल सकते।',
  history: 'लेन-देन',
  types: {
    joining_bonus: 'जुड़ने का बोनस',
    referral: 'साथी के जुड़ने का इनाम',
  },
  emptyTitle: 'अभी यहाँ कुछ नहीं है',
  emptyMessage: 'जुड़ने का बोनस एक मोबाइल नंबर पर एक ही बार मिलता है।',
  invite: {
    title: 'साथियों को बुलाएँ',
    joined_zero: 'आपके लिंक से अभी कोई नहीं जुड़ा',
    joined_one: 'आपके लिंक से {{count}} साथी जुड़ा',
    joined_other: 'आपके लिंक से {{count}} साथी जुड़े',
    reward: 'हर नए साथी पर {{amount}}',
    copy: 'कॉपी करें',
    copied: 'लिंक कॉपी हो गया।',
    share: 'भेजें',
    failed: 'यह नहीं हो पाया। अपने साथी को कोड {{code}} बता दें।',
    message: 'RozKaam पर घर के पास रोज़ का काम खोजें। बिल्कुल मुफ़्त। मेरा इनवाइट कोड {{code}} है।\n{{url}}',
  },
  speech: {
    balance: 'आपका बैलेंस {{amount}} है।',
    invite: 'साथियों को बुलाने के लिए भेजें वाला गहरा नीला बटन दबाएँ।',
  },
};
