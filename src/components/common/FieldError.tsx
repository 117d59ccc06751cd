import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

/** Renders nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <LineIcon name="alert-circle" tone="error" />
      <Text variant="small" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
