import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, Text, Touchable, type IconName } from '../components/common';
import { usePendingInvitationCount } from '../hooks/useInvitations';
import { borderWidths, colors, radius, spacing } from '../theme';
import type { TabParamList } from './types';

const ICONS: Record<keyof TabParamList, { idle: IconName; selected: IconName }> = {
  Jobs: { idle: 'search-outline', selected: 'search' },
  MyJobs: { idle: 'briefcase-outline', selected: 'briefcase' },
  Wallet: { idle: 'wallet-outline', selected: 'wallet' },
  Schemes: { idle: 'shield-checkmark-outline', selected: 'shield-checkmark' },
  Profile: { idle: 'person-outline', selected: 'person' },
};

/** Replaces the default tab bar, whose fixed-height labels clip Devanagari. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const invitationCount = usePendingInvitationCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`navigation.tabs.${name}`);
        const count = name === 'MyJobs' ? invitationCount : 0;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count ? t('navigation.tabWithInvitations', { label, count }) : label}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={ICONS[name][isSelected ? 'selected' : 'idle']}
                size="lg"
                tone={isSelected ? 'default' : 'muted'}
              />
              <CountBadge count={count} style={styles.badge} />
            </View>
            <Text
              variant="tab"
              tone={isSelected ? 'default' : 'muted'}
              bold={isSelected}
              align="center"
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
  badge: { position: 'absolute', top: -spacing.xxs, right: spacing.xs },
});
