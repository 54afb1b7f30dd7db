import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '@/constants';
import { useLocation } from '@/hooks/useLocation';
import { useDependencies } from '@/lib/dependencies';
import type { Coordinates } from '@/lib/geo/distance';
import { createRegion, spans, WORLD_REGION } from '@/lib/geo/region';
import { MapFrame } from './MapFrame';
import { ParkPin } from './MapPin';
import { MyLocationButton } from './MyLocationButton';

interface PinDropMapProps {
  value: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** A map on which a tap, or "My location", places one pin. */
export function PinDropMap({ value, onChange, style }: PinDropMapProps) {
  const { t } = useTranslation('explore');
  const { MapView } = useDependencies();
  const { position } = useLocation();
  const [focus, setFocus] = useState(value);
  const { lat, lng } = position ?? {};
  const region = useMemo(() => {
    const center = focus ?? (lat !== undefined && lng !== undefined ? { lat, lng } : null);
    return center ? createRegion(center, spans.park) : WORLD_REGION;
  }, [focus, lat, lng]);
  const pin = { key: 'pin', label: t('map.droppedPin'), content: <ParkPin isSelected /> };
  return (
    <MapFrame style={[styles.frame, style]}>
      <MapView
        label={t('map.dropPin')}
        targetRegion={region}
        markers={value ? [{ ...value, ...pin }] : []}
        onPress={onChange}
      />
      <View style={styles.locate}>
        <MyLocationButton
          onLocate={(located) => {
            const coordinates = { lat: located.lat, lng: located.lng };
            setFocus(coordinates);
            onChange(coordinates);
          }}
        />
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260 },
  locate: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
