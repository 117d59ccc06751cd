import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radius, shadows, spacing, tones } from '../../theme';
import { SpokenHighlight } from './SpokenHighlight';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** rows has no vertical padding or gap, for ListRow children. */
  variant?: 'default' | 'rows' | 'highlight' | 'dark';
  /** Highlights the card while the speech item with this ID is being read aloud. */
  speechId?: string;
  /** Makes the whole card one button. A card that contains buttons uses Touchable inside. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, variant = 'default', speechId, style, ...props }: CardProps) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.card, styles[variant], style]}>
      {children}
      {speechId !== undefined && <SpokenHighlight speechId={speechId} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  default: { gap: spacing.sm, padding: spacing.md, boxShadow: shadows.card },
  rows: { paddingHorizontal: spacing.md, boxShadow: shadows.card },
  highlight: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.highlight,
    borderColor: colors.highlightBorder,
    backgroundColor: tones.info.background,
  },
  dark: {
    padding: spacing.xl,
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radius.highlight,
    backgroundColor: colors.primary,
  },
});
