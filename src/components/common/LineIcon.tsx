import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getMaxFontScale, getTextStyle } from '../../theme';
import { Icon } from './Icon';

const { lineHeight = 0 } = getTextStyle('small', '');

/** An icon that is centred on the first line of the small text beside it, at any font scale. */
export function LineIcon(props: ComponentProps<typeof Icon>) {
  const { fontScale } = useWindowDimensions();
  const minHeight = lineHeight * Math.min(fontScale, getMaxFontScale('small'));
  return (
    <View style={[styles.line, { minHeight }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});
