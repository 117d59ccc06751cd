import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../common';

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="subtitle" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
