import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Job } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { getJobSchedule } from '../../utils/jobSchedule';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatRupees } from '../../utils/rupees';
import { Text, Touchable } from '../common';

/** Below this width at the default font scale, the trailing element moves under the terms. */
const MIN_TERMS_WIDTH = 120;

/** A card's wage, trade and dates, with `children` at their right. */
export function JobTerms({ job, children }: { job: Job; children?: ReactNode }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();

  const { phase, dayCount } = getJobSchedule(job, now);
  const dates =
    phase === 'running'
      ? preventLineBreaks(t('jobs.daysLeft', { count: dayCount }))
      : t('jobs.schedule', {
          day: preventLineBreaks(formatDay(job.startDate, language, now)),
          duration: preventLineBreaks(t('common.days', { count: dayCount })),
        });

  return (
    <View style={styles.row}>
      {/* This extends JobHeading's touch target, so it is not a second button. */}
      <Touchable
        role="none"
        tabIndex={-1}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={[styles.terms, { flexBasis: MIN_TERMS_WIDTH * fontScale }]}
      >
        <View style={styles.wage}>
          <Text variant="amount" maxFontSizeMultiplier={1.8}>
            {formatRupees(job.dailyWage)}
          </Text>
          <Text variant="small" tone="muted">
            {t('common.perDay')}
          </Text>
        </View>
        <Text variant="small" tone="muted">{`${t(`trades.${job.trade}`)} · ${dates}`}</Text>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The large factor leaves a trailing button that can grow at its own width until it wraps.
  terms: { flexGrow: 1000, flexShrink: 1 },
  wage: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
