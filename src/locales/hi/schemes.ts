import type { schemes as english } from '../en/schemes';
import type { Translation } from '../types';
import { schemeTexts } from './schemeTexts';

export const schemes: Translation<typeof english> = {
  title: 'सरकारी योजनाएँ',
  noticeTitle: 'यह सरकारी ऐप नहीं है',
  noticeMessage: 'और किसी सरकारी संस्था की ओर से नहीं है। योजनाओं की जानकारी सरकारी वेबसाइटों से ली गई है।',
  footer:
    'इस ऐप में योजना की अर्ज़ी नहीं लगती, और योजना किसे मिलेगी यह सरकार ही तय करती है। नियम बदलते रहते हैं, इसलिए सरकारी वेबसाइट ज़रूर देखें।',
  facts: {
    cost: 'खर्च',
    eligibility: 'किसके लिए',
    enrolment: 'कहाँ',
  },
  notConstruction: 'निर्माण का काम करने वालों के लिए',
  wageAboveLimit: 'आपकी दिहाड़ी सीमा से ज़्यादा हो सकती है',
  openSite: 'सरकारी वेबसाइट खोलें',
  openFailed: 'ब्राउज़र नहीं खुला। पता है: {{host}}',
  helpline: 'हेल्पलाइन {{phone}}',
  empty: 'दिखाने के लिए कोई योजना नहीं है',
  items: schemeTexts,
};
