import type { ReportReason } from '../../api/types';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const REPORT_REASONS: readonly ReportReason[] = [
  'fake_job',
  'wrong_wage',
  'abusive',
  'fraud',
  'other',
];

export const reasonAppearances: Record<ReportReason, { icon: IconName; tone: Tone }> = {
  fake_job: { icon: 'briefcase', tone: 'orange' },
  wrong_wage: { icon: 'cash', tone: 'success' },
  abusive: { icon: 'hand-left', tone: 'pink' },
  fraud: { icon: 'warning', tone: 'waiting' },
  other: { icon: 'chatbubble-ellipses', tone: 'info' },
};
