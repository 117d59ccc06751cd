import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Trade } from '../../api/types';
import { radius, sizes, tradeImages, tradeTints } from '../../theme';

const PICTURE_RATIO = 0.78;

interface TradeTileProps {
  trade: Trade;
  size?: keyof typeof sizes.tile;
  style?: StyleProp<ViewStyle>;
}

export function TradeTile({ trade, size = 'md', style }: TradeTileProps) {
  const side = sizes.tile[size];
  const pictureSide = Math.round(side * PICTURE_RATIO);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: side, height: side, backgroundColor: tradeTints[trade] },
        style,
      ]}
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
