import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** At the default font scale. Narrower buttons stack. */
const MIN_BUTTON_WIDTH = 124;

interface ButtonPairProps {
  first: ButtonProps;
  second: ButtonProps;
  size?: ButtonProps['size'];
}

/** Two buttons of equal width. */
export function ButtonPair({ first, second, size }: ButtonPairProps) {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      <Button {...first} size={size} style={buttonStyle} />
      <Button {...second} size={size} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
});
