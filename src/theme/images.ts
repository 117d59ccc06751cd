import type { ImageSourcePropType } from 'react-native';

import type { Trade } from '../api/types';

export const logoImage: ImageSourcePropType = require('../../assets/logo.png');

export const tradeImages: Record<Trade, ImageSourcePropType> = {
  mason: require('../../assets/trades/mason.png'),
  helper: require('../../assets/trades/helper.png'),
  carpenter: require('../../assets/trades/carpenter.png'),
  electrician: require('../../assets/trades/electrician.png'),
  plumber: require('../../assets/trades/plumber.png'),
  painter: require('../../assets/trades/painter.png'),
  welder: require('../../assets/trades/welder.png'),
  tiler: require('../../assets/trades/tiler.png'),
  bar_bender: require('../../assets/trades/bar_bender.png'),
  driver: require('../../assets/trades/driver.png'),
  cleaner: require('../../assets/trades/cleaner.png'),
  other: require('../../assets/trades/other.png'),
};
