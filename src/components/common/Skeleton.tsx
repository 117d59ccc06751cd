import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, opacities, radius, spacing } from '../../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** A pulsing block. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({
  width = '100%',
  height = spacing.lg,
  borderRadius = radius.small,
}: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return <Animated.View style={[styles.block, { width, height, borderRadius }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
});
