import { Pressable, View } from 'react-native';
import type { MapViewProps } from '@/lib/device/mapView';

/**
 * Lists the markers as buttons. Find the map by its label to read its props, or to simulate a
 * gesture with `fireEvent(map, 'regionChange', region)` and `fireEvent(map, 'press', point)`.
 */
export function TestMapView({ label, markers, ...props }: MapViewProps) {
  return (
    <View aria-label={label} {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}
