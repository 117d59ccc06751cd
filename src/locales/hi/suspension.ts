import type { suspension as english } from '../en/suspension';
import type { Translation } from '../types';

export const suspension: Translation<typeof english> = {
  title: 'आपका खाता रोका गया है',
  message: 'अभी आप काम नहीं देख सकते और अर्ज़ी नहीं दे सकते। अगर यह गलती लगे, तो हमसे बात करें।',
  checkAgain: 'फिर से देखें',
  stillSuspended: 'आपका खाता अभी भी रुका हुआ है।',
  speech: 'मदद के लिए हरे फ़ोन वाला बटन दबाएँ।',
  contact: {
    call: 'मदद के लिए फ़ोन करें',
    email: 'मदद के लिए ईमेल करें',
    reload: 'मदद का नंबर दिखाएँ',
    callFailed: 'फ़ोन नहीं लग पाया। {{phone}} मिलाएँ।',
    emailFailed: 'इस फ़ोन में ईमेल ऐप नहीं है। {{email}} पर लिखें।',
  },
};
