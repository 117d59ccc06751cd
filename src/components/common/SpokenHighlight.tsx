import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSpoken } from '../../speech/ReadAloudContext';
import { borderWidths, colors, radius } from '../../theme';
import { ScrollToViewContext } from './ScrollBody';

/** Outlines its parent while speechId is being read aloud, without re-rendering the parent. */
export function SpokenHighlight({ speechId }: { speechId: string }) {
  const isSpoken = useIsSpoken(speechId);
  const scrollToView = useContext(ScrollToViewContext);
  return isSpoken ? (
    <View ref={scrollToView} testID="spoken-highlight" style={styles.outline} />
  ) : null;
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
