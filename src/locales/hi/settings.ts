import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  title: 'सेटिंग',
  language: 'भाषा',
  work: 'काम और बुलावे',
  jobAlerts: 'नए काम की सूचना',
  jobAlertsHint: '10 किमी तक आपके लायक काम। दिन में 3 बार तक, रात में नहीं।',
  pauseInvitations: 'बुलावे रोकें',
  pauseInvitationsHint: 'कोई आपको बुलावा नहीं भेज पाएगा। आप अर्ज़ी फिर भी दे सकते हैं।',
  help: 'मदद और जानकारी',
  speech: {
    language: 'सेटिंग। भाषा बदलने के लिए सबसे ऊपर अपनी भाषा का बटन दबाएँ।',
    on: '{{label}}: चालू।',
    off: '{{label}}: बंद।',
    help: 'हमारी टीम से बात करने के लिए नीचे हरा फ़ोन दबाएँ।',
  },
  about: {
    title: 'RozKaam के बारे में',
    version: 'वर्ज़न {{version}}',
    message:
      'RozKaam कारीगरों और दिहाड़ी कामगारों को घर के पास काम खोजने में मदद करता है। कामगारों के लिए यह मुफ़्त है।',
    creditsTitle: 'जानकारी के स्रोत',
    credits: {
      towns: {
        name: 'GeoNames',
        description:
          'शहरों के नाम और जगह, geonames.org से CC BY 4.0 लाइसेंस (creativecommons\u200B.org/\u200Blicenses/\u200Bby/4.0) के तहत, बदलाव के साथ।',
      },
      pincodes: {
        name: 'भारतीय डाक विभाग',
        description:
          'अखिल भारतीय पिन कोड सूची, data.gov.in से Government Open Data License – India के तहत, बदलाव के साथ। विभाग का इस ऐप से कोई संबंध नहीं है।',
      },
      design: {
        name: 'अक्षर और निशान',
        description:
          'Inter, Manrope, Raleway और Noto Sans Devanagari, SIL Open Font License के तहत। Ionicons, MIT License के तहत।',
      },
    },
  },
};
