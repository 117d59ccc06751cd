import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { JobMapProps } from '../types';

const SPAN_DEGREES = 0.012;

/** A static map. Lite mode draws a bitmap on Android, which needs less memory and data. */
export function JobMap({ position }: JobMapProps) {
  const coordinate = { latitude: position.lat, longitude: position.lng };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      liteMode
      toolbarEnabled={false}
      pointerEvents="none"
    >
      <Marker coordinate={coordinate} />
    </MapView>
  );
}
