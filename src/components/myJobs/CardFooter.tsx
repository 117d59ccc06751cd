import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, spacing } from '../../theme';
import { Text } from '../common';

/** The last row of a card: when it happened, and a secondary action. */
export function CardFooter({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View style={styles.footer}>
      <Text variant="small" tone="muted" style={styles.caption}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.md,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
  caption: { flexShrink: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
