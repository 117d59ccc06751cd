import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, spacing } from '../../theme';
import { Text } from './Text';

/** The short caption in the centre of a screen's header. */
export function HeaderPill({ label }: { label: string }) {
  return (
    <View style={styles.pill}>
      <Text variant="small" tone="muted" align="center" bold maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.highlight,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
