import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radius, sizes, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

/** The picture of an empty, error or success state: an icon inside two rings. */
export function HaloIcon({ icon, tone = 'info' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={styles.orbit}>
      <View style={[styles.halo, { backgroundColor: tones[tone].background }]}>
        <View style={[styles.core, tone !== 'info' && { backgroundColor: tones[tone].text }]}>
          <Icon name={icon} size="xl" tone={tone === 'info' ? 'accent' : 'inverse'} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  orbit: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radius.full,
    borderWidth: borderWidths.thick,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  halo: { padding: spacing.xxl, borderRadius: radius.full },
  core: {
    width: sizes.tile.lg,
    height: sizes.tile.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
});
