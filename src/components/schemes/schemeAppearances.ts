import type { SchemeId } from '../../api/types';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const SCHEME_APPEARANCES: Record<SchemeId, { icon: IconName; tone: Tone }> = {
  labour_card: { icon: 'construct', tone: 'orange' },
  e_shram: { icon: 'id-card', tone: 'shortlisted' },
  ayushman: { icon: 'medkit', tone: 'pink' },
  pmsby: { icon: 'bandage', tone: 'info' },
  pmjjby: { icon: 'umbrella', tone: 'indigo' },
  pm_sym: { icon: 'cash', tone: 'success' },
  apy: { icon: 'calendar', tone: 'waiting' },
  esic: { icon: 'fitness', tone: 'error' },
  provident_fund: { icon: 'wallet', tone: 'indigo' },
  abha: { icon: 'document-text', tone: 'shortlisted' },
  aadhaar: { icon: 'finger-print', tone: 'orange' },
};
