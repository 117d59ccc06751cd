import type { reports as english } from '../en/reports';
import type { Translation } from '../types';

export const reports: Translation<typeof english> = {
  neverPay: 'काम पाने के लिए कभी पैसे न दें।',
  reportOrBlock: 'शिकायत या ब्लॉक करें',
  options: {
    title: 'कुछ गड़बड़ है?',
    job: 'इस काम की शिकायत',
    user: 'काम देने वाले की शिकायत',
    block: 'इन्हें ब्लॉक करें',
    blockDescription: 'इनके काम और बुलावे नहीं दिखेंगे',
  },
  form: {
    question: 'क्या गड़बड़ है?',
    reasonRequired: 'चुनें कि क्या गड़बड़ है।',
    text: 'और बताएँ (ज़रूरी नहीं)',
    textPlaceholder: 'क्या हुआ?',
    characterCount: '{{count}} / {{max}}',
    textTooLong: 'बहुत लंबा है: {{count}} / {{max}}। थोड़ा छोटा करें।',
    privacy: 'काम देने वाले को नहीं बताया जाता कि शिकायत किसने की।',
    submit: 'शिकायत भेजें',
  },
  reasons: {
    fake_job: 'काम नकली है',
    wrong_wage: 'दिहाड़ी गलत है',
    abusive: 'बदसलूकी या गाली-गलौज',
    fraud: 'धोखा दिया या पैसे माँगे',
    other: 'कोई और बात',
  },
  confirmation: {
    sent: 'शिकायत भेज दी',
    queued: 'शिकायत सेव हो गई',
    duplicate: 'आपने यह शिकायत पहले ही कर दी है',
    message: 'हमारी टीम इसकी जाँच करेगी। नतीजा “मेरी शिकायतें” में दिखेगा।',
  },
  list: {
    title: 'मेरी शिकायतें',
    emptyTitle: 'कोई शिकायत नहीं',
    emptyMessage: 'कोई काम या काम देने वाला गलत लगे, तो वह काम खोलकर “शिकायत” दबाएँ।',
    intro: 'आपकी शिकायतें, और उन पर हमारी टीम ने क्या किया।',
    job: 'काम',
    user: 'काम देने वाला',
  },
  status: {
    open: 'जाँच बाकी है',
    reviewed: 'जाँच हो गई',
    actioned: 'कार्रवाई हो गई',
  },
  outcome: {
    open: 'हमारी टीम इसकी जाँच करेगी।',
    reviewed: 'हमारी टीम ने जाँच की और कोई कार्रवाई नहीं की।',
    actioned: 'हमारी टीम ने आपकी शिकायत पर कार्रवाई की। धन्यवाद।',
  },
  block: {
    title: '{{employer}} को ब्लॉक करना है?',
    message: 'इनके काम आपको नहीं दिखेंगे और ये आपको बुला नहीं पाएँगे। सेटिंग में ब्लॉक हटा सकते हैं।',
    confirm: 'ब्लॉक करें',
    done: '{{employer}} को ब्लॉक कर दिया।',
  },
  blocked: {
    title: 'ब्लॉक किए हुए लोग',
    intro: 'इनके काम आपको नहीं दिखते और ये आपको बुला नहीं सकते।',
    emptyTitle: 'आपने किसी को ब्लॉक नहीं किया',
    emptyMessage: 'किसी के काम न देखने हों, तो उनका काम खोलकर “शिकायत या ब्लॉक करें” दबाएँ।',
    since: '{{timeAgo}} ब्लॉक किया',
    unblock: 'ब्लॉक हटाएँ',
    unblockEmployer: '{{employer}} से ब्लॉक हटाएँ',
    done: '{{employer}} से ब्लॉक हटा दिया।',
  },
};
