import { StyleSheet, View } from 'react-native';

import { radius, sizes, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

const iconSizes = { sm: 'lg', md: 'lg', lg: 'xl', xl: 'xxl' } as const;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes.tile;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone = 'neutral', size = 'md', shape = 'square' }: IconTileProps) {
  const side = sizes.tile[size];
  return (
    <View
      style={[
        styles.tile,
        styles[shape],
        { width: side, height: side, backgroundColor: tones[tone].background },
      ]}
    >
      <Icon name={icon} size={iconSizes[size]} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radius.input },
  circle: { borderRadius: radius.full },
});
