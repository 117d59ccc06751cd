import type { offline as english } from '../en/offline';
import type { Translation } from '../types';

export const offline: Translation<typeof english> = {
  bannerWithAge: 'इंटरनेट नहीं है · {{age}} की जानकारी',
  queued: 'इंटरनेट आने पर भेज देंगे',
  dropped: {
    apply: 'अर्ज़ी नहीं जा पाई',
    withdraw: 'अर्ज़ी वापस नहीं हो पाई',
    reply: 'जवाब नहीं जा पाया',
    report: 'शिकायत नहीं जा पाई',
    diary: 'डायरी का बदलाव सेव नहीं हुआ',
    toast: '{{title}}। {{cause}}',
    dismiss: 'यह संदेश हटाएँ',
  },
  pushChannel: 'काम की खबरें',
};
