import { useTranslation } from 'react-i18next';

import type { DiaryEntry } from '../../api/types';
import { getTotalDue } from '../../diary/totals';
import { formatRupees } from '../../utils/rupees';
import { Card, Text } from '../common';
import { MonthChart } from './MonthChart';

export function DiarySummary({ entries }: { entries: readonly DiaryEntry[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="highlight">
        <Text tone="info" align="center">
          {t('diary.totalDue')}
        </Text>
        <Text variant="amountLarge" align="center" testID="total-due">
          {formatRupees(getTotalDue(entries))}
        </Text>
        <Text variant="small" tone="info" align="center">
          {t('diary.private')}
        </Text>
      </Card>
      <MonthChart entries={entries} />
      <Text role="heading" variant="subtitle">
        {t('diary.yourWork')}
      </Text>
    </>
  );
}
