import { Image, StyleSheet, View } from 'react-native';

import type { Trade } from '../../api/types';
import { radius, sizes, tradeImages, tradeTints } from '../../theme';

const PICTURE_RATIO = 0.78;

interface TradeTileProps {
  trade: Trade;
  size?: keyof typeof sizes.tile;
}

export function TradeTile({ trade, size = 'md' }: TradeTileProps) {
  const side = sizes.tile[size];
  const pictureSide = Math.round(side * PICTURE_RATIO);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: side, height: side, backgroundColor: tradeTints[trade] }]}
    >
      <Image
        source={tradeImages[trade]}
        fadeDuration={0}
        style={{ width: pictureSide, height: pictureSide }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
});
