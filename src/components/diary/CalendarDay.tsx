import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayPortion } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { borderWidths, colors, radius, sizes, spacing, tones } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Text, Touchable } from '../common';

export type DayMark = DayPortion | 'selected';

interface CalendarDayProps {
  date: string;
  today: string;
  mark: DayMark | undefined;
  onPress: (date: string) => void;
}

export function CalendarDay({ date, today, mark, onPress }: CalendarDayProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const isFuture = date > today;
  const isFilled = mark === 'full' || mark === 'selected';
  const portion = mark && mark !== 'selected' && t(`diary.portions.${mark}`);

  return (
    <Touchable
      aria-label={[formatDate(date, language), portion].filter(Boolean).join(', ')}
      disabled={isFuture}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          !isFuture && styles.available,
          date === today && styles.today,
          mark && styles[mark],
        ]}
      >
        {mark === 'half' && <View style={styles.halfFill} />}
        <Text
          variant={isFuture ? 'small' : 'label'}
          tone={isFilled ? 'inverse' : isFuture ? 'muted' : 'default'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, padding: spacing.xxs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  available: { backgroundColor: colors.page },
  today: { borderColor: colors.primary },
  full: { borderColor: tones.success.text, backgroundColor: tones.success.text },
  half: { borderColor: tones.waiting.text, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  halfFill: { ...StyleSheet.absoluteFill, right: '50%', backgroundColor: colors.accent },
});
