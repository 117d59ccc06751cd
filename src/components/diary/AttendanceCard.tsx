import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayPortion, DiaryEntry } from '../../api/types';
import { getTotals } from '../../diary/totals';
import { useEnqueue } from '../../hooks/useOutbox';
import { Card, SegmentedControl, Text } from '../common';
import { MonthCalendar } from './MonthCalendar';

const PORTIONS: readonly DayPortion[] = ['full', 'half'];

export function AttendanceCard({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const [portion, setPortion] = useState<DayPortion>('full');
  const marks = new Map(entry.days.map((day) => [day.date, day.portion]));

  function toggleDay(date: string) {
    const entryId = entry.id;
    void enqueue(
      marks.get(date) === portion
        ? { type: 'deleteDiaryDay', entryId, date }
        : { type: 'saveDiaryDay', entryId, date, portion },
    );
  }

  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {t('diary.calendar.title')}: {getTotals([entry]).dayCount}
      </Text>
      <SegmentedControl
        options={PORTIONS.map((value) => ({ value, label: t(`diary.portions.${value}`) }))}
        value={portion}
        onChange={setPortion}
      />
      <MonthCalendar marks={marks} onPressDay={toggleDay} />
      <Text variant="small" tone="muted" align="center">
        {t('diary.calendar.hint')}
      </Text>
    </Card>
  );
}
