import type { profile as english } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof english> = {
  title: 'प्रोफ़ाइल',
  edit: 'प्रोफ़ाइल बदलें',
  experience: 'तजुर्बा',
  expectedWage: 'दिहाड़ी चाहिए',
  verified: 'आधार की जाँच हो गई',
  notVerified: 'आधार की जाँच नहीं हुई',
  verifyBenefit: 'जाँच करा लें, तो काम देने वालों को आपके नाम के साथ जाँच का निशान दिखेगा।',
  verify: 'आधार से जाँच कराएँ',
  signOut: {
    label: 'साइन आउट करें',
    title: 'इस फ़ोन से साइन आउट करें?',
    message: 'आपका खाता बना रहेगा। दोबारा साइन इन के लिए इंटरनेट और SMS का कोड लगेगा।',
    unsent_one:
      'आपकी {{count}} चीज़ अभी भेजी नहीं गई है। वह तभी जाएगी जब आप इसी फ़ोन पर दोबारा साइन इन करेंगे।',
    unsent_other:
      'आपकी {{count}} चीज़ें अभी भेजी नहीं गई हैं। वे तभी जाएँगी जब आप इसी फ़ोन पर दोबारा साइन इन करेंगे।',
  },
  speech: {
    summary: '{{name}}। {{trade}}, {{locality}}। तजुर्बा: {{experience}}। आपको रोज़ के {{wage}} चाहिए।',
    menu: 'प्रोफ़ाइल बदलने के लिए पेंसिल दबाएँ। उसके नीचे काम की डायरी, आपकी शिकायतें, सेटिंग, साइन आउट और खाता मिटाने के बटन हैं।',
  },
};
