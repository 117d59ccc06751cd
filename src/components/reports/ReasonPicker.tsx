import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportReason } from '../../api/types';
import { spacing } from '../../theme';
import { ChoiceCard, IconTile, RadioMark, Text } from '../common';
import { reasonAppearances, REPORT_REASONS } from './reasonAppearances';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reports.form.question')} style={styles.list}>
      {REPORT_REASONS.map((reason) => (
        <ChoiceCard
          key={reason}
          label={t(`reports.reasons.${reason}`)}
          selected={reason === value}
          speechId={reason}
          onPress={() => onChange(reason)}
          style={styles.choice}
        >
          <IconTile {...reasonAppearances[reason]} size="sm" shape="circle" />
          <Text variant="label" style={styles.label}>
            {t(`reports.reasons.${reason}`)}
          </Text>
          <RadioMark selected={reason === value} />
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
  label: { flex: 1 },
});
