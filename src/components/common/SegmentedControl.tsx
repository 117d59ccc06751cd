import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'default' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </Text>
            <CountBadge count={option.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    minHeight: sizes.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.button - spacing.xxs,
  },
  selected: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
});
