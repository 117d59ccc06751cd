import type { deletion as english } from '../en/deletion';
import type { Translation } from '../types';

export const deletion: Translation<typeof english> = {
  title: 'खाता मिटाएँ',
  warning: 'खाता वापस नहीं आएगा। ये सब मिट जाएगा:',
  losses: {
    profile: 'आपकी प्रोफ़ाइल और जाँच का निशान',
    jobs: 'आपकी अर्ज़ियाँ और बुलावे',
    diary: 'आपकी काम की डायरी',
    wallet: 'आपके वॉलेट का बैलेंस',
  },
  retained:
    'हम आपके नंबर का एक गुप्त निशान रखते हैं। उसमें बोनस, ऐप और किसी रोक की बात दर्ज रहती है, इसलिए जुड़ने का बोनस दोबारा नहीं मिलेगा।',
  label: 'पक्का करने के लिए {{word}} लिखें',
  mismatch: 'अंग्रेज़ी अक्षरों में {{word}} लिखें।',
  submit: 'मेरा खाता मिटाएँ',
  done: 'आपका खाता मिट गया।',
};
