import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps) {
  return (
    <View style={styles.field}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size="xl"
          tone={error ? 'error' : 'default'}
        />
        <Text tone="secondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  label: { flex: 1, paddingTop: spacing.xs },
});
