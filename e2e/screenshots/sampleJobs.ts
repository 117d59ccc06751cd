import type { Language } from '../../src/api/types';
import type { Position } from '../../src/services/types';
import { createEmployer, getIndiaDate } from '../support/api';
import { createJobAt } from '../support/jobs';

const TERMS = [
  { trade: 'mason', dailyWage: 950, distanceKm: 1.2, startsInDays: 1, durationDays: 6 },
  { trade: 'painter', dailyWage: 850, distanceKm: 2.8, startsInDays: 4, durationDays: 4 },
  { trade: 'helper', dailyWage: 650, distanceKm: 3.4, startsInDays: 0, durationDays: 1 },
  { trade: 'electrician', dailyWage: 1000, distanceKm: 4.1, startsInDays: -2, durationDays: 5 },
  { trade: 'tiler', dailyWage: 900, distanceKm: 5.6, startsInDays: 2, durationDays: 5 },
  { trade: 'bar_bender', dailyWage: 1250, distanceKm: 8.3, startsInDays: 12, durationDays: 120 },
] as const;

/** Title, employer and locality. The last row has a title of the maximum length. */
const NAMES = {
  en: [
    ['Boundary wall brickwork', 'Sample Builders', 'Shakarpur'],
    ['Paint a 2 BHK flat', 'Sample Interiors', 'Preet Vihar'],
    ['Unload cement bags', 'Sample Traders', 'Patparganj'],
    ['Shop wiring', 'Sample Electricals', 'Nirman Vihar'],
    ['Kitchen floor tiles', 'Sample Homes', 'Mayur Vihar'],
    [
      'Cutting, bending and tying reinforcement for the columns and slabs of a hospital',
      'Sample Constructions and Infrastructure Private Limited',
      'Vasundhara Enclave Extension',
    ],
  ],
  hi: [
    ['चारदीवारी की चिनाई', 'सैंपल बिल्डर्स', 'शकरपुर'],
    ['दो कमरे के फ़्लैट की पुताई', 'सैंपल इंटीरियर्स', 'प्रीत विहार'],
    ['सीमेंट की बोरियाँ उतारना', 'सैंपल ट्रेडर्स', 'पटपड़गंज'],
    ['दुकान की वायरिंग', 'सैंपल इलेक्ट्रिकल्स', 'निर्माण विहार'],
    ['फ़र्श पर टाइल लगाना', 'सैंपल होम्स', 'मयूर विहार'],
    [
      'नए अस्पताल की चार मंज़िलों के कॉलम और छत के लिए सरिया काटना, मोड़ना और बाँधना है',
      'सैंपल कंस्ट्रक्शंस एंड इंफ़्रास्ट्रक्चर प्राइवेट लिमिटेड',
      'वसुंधरा एन्क्लेव एक्सटेंशन',
    ],
  ],
};

const HINDI_DETAILS = {
  description: '40 फ़ुट की दीवार बनानी है। अपनी करनी लाएँ। पैसा रोज़ शाम को मिलेगा।',
  siteAddress: 'प्लॉट 14, गली 3, शकरपुर',
};

/** Posts six jobs and returns them by distance. */
export function createSampleJobs(home: Position, language: Language) {
  return Promise.all(
    TERMS.map(async ({ distanceKm, startsInDays, ...terms }, index) => {
      const [title, name, locality] = NAMES[language][index];
      const employer = await createEmployer({ name, verified: terms.trade !== 'helper' });
      return createJobAt(home, distanceKm, {
        ...terms,
        ...(language === 'hi' && HINDI_DETAILS),
        title,
        locality,
        employerId: employer.id,
        startDate: getIndiaDate(startsInDays),
      });
    }),
  );
}
