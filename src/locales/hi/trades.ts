import type { trades as english } from '../en/trades';
import type { Translation } from '../types';

export const trades: Translation<typeof english> = {
  mason: 'राजमिस्त्री',
  helper: 'हेल्पर',
  carpenter: 'बढ़ई',
  electrician: 'बिजली मिस्त्री',
  plumber: 'प्लंबर',
  painter: 'पेंटर',
  welder: 'वेल्डर',
  tiler: 'टाइल मिस्त्री',
  bar_bender: 'सरिया मिस्त्री',
  driver: 'ड्राइवर',
  cleaner: 'सफ़ाई',
  other: 'कोई और',
};
