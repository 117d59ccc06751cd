import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radius, shadows, spacing } from '../../theme';
import { SpokenHighlight } from './SpokenHighlight';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
  speechId?: string;
  style?: StyleProp<ViewStyle>;
}

/** One card of a single choice, outlined when selected. */
export function ChoiceCard({
  label,
  selected,
  onPress,
  children,
  speechId,
  style,
}: ChoiceCardProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected, style]}
    >
      {children}
      {speechId !== undefined && <SpokenHighlight speechId={speechId} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary, boxShadow: shadows.selected },
});
