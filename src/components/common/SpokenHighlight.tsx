import { StyleSheet, View } from 'react-native';

import { useIsSpoken } from '../../speech/ReadAloudContext';
import { borderWidths, colors, radius } from '../../theme';

/** Outlines its parent while speechId is being read aloud, without re-rendering the parent. */
export function SpokenHighlight({ speechId }: { speechId: string }) {
  const isSpoken = useIsSpoken(speechId);
  return isSpoken ? <View testID="spoken-highlight" style={styles.outline} /> : null;
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -borderWidths.thick,
    pointerEvents: 'none',
    borderRadius: radius.card + borderWidths.thick,
    borderWidth: borderWidths.thick * 2,
    borderColor: colors.accent,
  },
});
