import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const ROADS: ViewStyle[] = [
  { left: '-10%', top: '58%', width: '120%', height: 8, transform: [{ rotate: '-5deg' }] },
  { left: '32%', top: '-20%', width: 8, height: '140%', transform: [{ rotate: '-14deg' }] },
  { left: '62%', top: '-20%', width: 8, height: '140%', transform: [{ rotate: '6deg' }] },
  { left: '-5%', top: '17%', width: '36%', height: 6, transform: [{ rotate: '10deg' }] },
  { left: '80%', top: '54%', width: 6, height: '60%', transform: [{ rotate: '-18deg' }] },
];

/** A drawing that replaces Google Maps where its native view is unavailable. */
export function SketchMap() {
  return (
    <View style={styles.map}>
      <View style={styles.park} />
      {ROADS.map((road, index) => (
        <View key={index} style={[styles.road, road]} />
      ))}
      <View style={styles.halo} />
      <Ionicons name="location" size={38} color="#0D1B3D" style={styles.pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#E5ECF2',
  },
  road: { position: 'absolute', backgroundColor: '#FFFFFF' },
  park: {
    position: 'absolute',
    left: '68%',
    top: '8%',
    width: '21%',
    height: '32%',
    borderRadius: 8,
    backgroundColor: '#CDE7CF',
  },
  halo: { width: 50, height: 50, borderRadius: 25, backgroundColor: 'rgba(13, 27, 61, 0.12)' },
  pin: { position: 'absolute', transform: [{ translateY: -14 }] },
});
