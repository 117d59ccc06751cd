import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Employer } from '../../api/types';
import { spacing } from '../../theme';
import { LineIcon, Text } from '../common';

interface EmployerNameProps {
  employer: Employer;
  /** Writes the word "Verified" beside the badge. */
  showVerifiedLabel?: boolean;
}

export function EmployerName({ employer, showVerifiedLabel = false }: EmployerNameProps) {
  const { t } = useTranslation();
  const hasLabel = employer.verified && showVerifiedLabel;
  return (
    <View style={[styles.row, hasLabel && styles.wrapping]}>
      <Text variant="small" tone="muted" style={styles.name}>
        {employer.name}
      </Text>
      {employer.verified && (
        <View style={styles.row}>
          <LineIcon
            name="checkmark-circle"
            size="sm"
            tone="success"
            label={hasLabel ? undefined : t('common.verified')}
          />
          {hasLabel && (
            <Text variant="small" tone="muted">
              {t('common.verified')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
});
