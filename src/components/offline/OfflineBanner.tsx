import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFocusedDataTime } from '../../hooks/useFocusedDataTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { Icon, Text } from '../common';

function OfflineBanner({ topInset }: { topInset: number }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const dataTime = useFocusedDataTime();
  const now = useCurrentTime();

  return (
    <View
      role="status"
      testID="offline-banner"
      style={[styles.banner, { paddingTop: topInset + spacing.sm }]}
    >
      <Icon name="cloud-offline" tone="accent" />
      <Text variant="small" tone="inverse" maxFontSizeMultiplier={1.5} style={styles.fill}>
        {dataTime === null
          ? t('common.offlineTitle')
          : t('offline.bannerWithAge', { age: formatTimeAgo(dataTime, language, now) })}
      </Text>
    </View>
  );
}

/**
 * Puts the offline banner above the navigator, inside the NavigationContainer. The banner covers
 * the top inset, so the screens below it receive none.
 */
export function OfflineBannerLayout({ children }: { children: ReactNode }) {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );

  return (
    <View style={styles.fill}>
      <StatusBar style={isOnline ? 'dark' : 'light'} />
      {!isOnline && <OfflineBanner topInset={insets.top} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
    backgroundColor: colors.primary,
  },
});
