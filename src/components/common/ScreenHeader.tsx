import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Large on a tab, smaller beside the back button. */
  title?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** Replaces the title. */
  headerLeft?: ReactNode;
  headerCenter?: ReactNode;
  /** Rendered after the read-aloud button. */
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  headerLeft,
  headerCenter,
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />}
      {!onBack && headerCenter ? <View style={styles.backSpace} /> : null}
      <View style={[styles.content, !!headerCenter && styles.centered]}>
        {headerCenter ?? headerLeft}
        {title ? (
          <Text role="heading" variant={onBack ? 'title' : 'headline'} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{headerRight}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  backSpace: { width: sizes.touchTarget },
  content: { flex: 1 },
  centered: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
