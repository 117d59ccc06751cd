import { schemeTexts } from './schemeTexts';

export const schemes = {
  title: 'Schemes',
  noticeTitle: 'This is not a government app',
  noticeMessage:
    'and represents no government body. Scheme information comes from official sources.',
  footer:
    'You cannot apply in this app, and only the government decides who qualifies. Rules change, so check the official site.',
  facts: {
    cost: 'Cost',
    eligibility: 'Who',
    enrolment: 'Where',
  },
  notConstruction: 'For construction workers',
  wageAboveLimit: 'Your wage may be above the limit',
  openSite: 'Open official site',
  openFailed: 'Could not open the browser. The address is {{host}}.',
  helpline: 'Helpline {{phone}}',
  empty: 'No schemes to show',
  items: schemeTexts,
} as const;
