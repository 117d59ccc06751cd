import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonCardsProps {
  count?: number;
  /** Omits the action row. */
  compact?: boolean;
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 4, compact = false }: SkeletonCardsProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width={sizes.tile.md} height={sizes.tile.md} borderRadius={radius.input} />
            <View style={styles.lines}>
              <Skeleton width="80%" />
              <Skeleton width="50%" height={spacing.md} />
            </View>
          </View>
          {!compact && (
            <View style={styles.row}>
              <Skeleton width="35%" height={spacing.xxl} />
              <Skeleton width="35%" height={sizes.touchTarget} borderRadius={radius.button} />
            </View>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
