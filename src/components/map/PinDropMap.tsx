import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CityPicker } from '@/components/places';
import { FillContext, IconButton } from '@/components/ui';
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

/** A map on which a tap, or "My location", places one pin. A city search moves it. */
export function PinDropMap({ value, onChange, style }: PinDropMapProps) {
  const { t } = useTranslation('explore');
  const { MapView } = useDependencies();
  const { position } = useLocation();
  const [focus, setFocus] = useState(value && createRegion(value, spans.park));
  const [isSearching, setIsSearching] = useState(false);
  const { lat, lng } = position ?? {};
  const defaultRegion = useMemo(
    () =>
      lat === undefined || lng === undefined
        ? WORLD_REGION
        : createRegion({ lat, lng }, spans.park),
    [lat, lng],
  );
  const pin = { key: 'pin', label: t('map.droppedPin'), content: <ParkPin isSelected /> };
  return (
    <MapFrame style={[styles.frame, style]}>
      <MapView
        label={t('map.dropPin')}
        targetRegion={focus ?? defaultRegion}
        markers={value ? [{ ...value, ...pin }] : []}
        onPress={onChange}
      />
      <View style={styles.search}>
        <FillContext value="floating">
          <IconButton
            icon={Search}
            label={t('map.findCity')}
            onPress={() => setIsSearching(true)}
          />
        </FillContext>
      </View>
      <View style={styles.locate}>
        <MyLocationButton
          onLocate={(located) => {
            const coordinates = { lat: located.lat, lng: located.lng };
            setFocus(createRegion(coordinates, spans.park));
            onChange(coordinates);
          }}
        />
      </View>
      {isSearching && (
        <CityPicker
          title={t('map.findCity')}
          onChange={(city) => city && setFocus(createRegion(city, spans.neighbourhood))}
          onClose={() => setIsSearching(false)}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260 },
  search: { position: 'absolute', right: spacing.md, top: spacing.md },
  locate: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
