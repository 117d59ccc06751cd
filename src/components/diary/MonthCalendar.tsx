import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { FIRST_MONTH, getMonth, listWeeks, shiftMonth } from '../../diary/calendar';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { formatDatePattern, getIndiaDate } from '../../utils/dates';
import { IconButton, Text } from '../common';
import { CalendarDay, type DayMark } from './CalendarDay';

interface MonthCalendarProps {
  /** The calendar opens on this date's month. Defaults to today. */
  initialDate?: string;
  marks: ReadonlyMap<string, DayMark>;
  onPressDay: (date: string) => void;
}

export function MonthCalendar({ initialDate, marks, onPressDay }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const today = getIndiaDate(useCurrentTime());
  const [month, setMonth] = useState(getMonth(initialDate ?? today));
  const weeks = listWeeks(month);
  // The second week of a month always has seven days.
  const weekdays = weeks[1]?.map((date) => date && formatDatePattern(date, 'EEE', language));

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('diary.calendar.previousMonth')}
          disabled={month <= FIRST_MONTH}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text
          variant="subtitle"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.5}
          style={styles.cell}
        >
          {formatDatePattern(month, 'MMMM yyyy', language)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('diary.calendar.nextMonth')}
          disabled={month >= getMonth(today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weekdays?.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) => (
            <View key={weekday} style={styles.cell}>
              {date && (
                <CalendarDay
                  date={date}
                  today={today}
                  mark={marks.get(date)}
                  onPress={onPressDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
