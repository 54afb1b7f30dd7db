import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MapFrame } from '@/components/map/MapFrame';
import { ParkPin } from '@/components/map/MapPin';
import { LIMITED_TEXT_SCALE, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useDependencies } from '@/lib/dependencies';
import { type Coordinates, getDistanceMeters } from '@/lib/geo/distance';
import { createRegion, spans } from '@/lib/geo/region';
import { createThemedStyles } from '@/lib/theme';

const METERS_PER_DEGREE = 111_195;
/** The span as a multiple of the farthest pin's distance, which leaves a margin around it. */
const SPAN_FACTOR = 3;
const MAX_SPAN_DEGREES = 90;

interface NamedPoint extends Coordinates {
  name: string;
}

interface ComparisonMapProps {
  /** Highlighted in the centre, and named in a legend of its pin's colour. */
  subject: NamedPoint;
  others: readonly NamedPoint[];
}

/** A fixed map of one pin among others. */
export function ComparisonMap({ subject, others }: ComparisonMapProps) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const { MapView } = useDependencies();
  const { lat, lng } = subject;
  const radiusMeters = Math.max(0, ...others.map((point) => getDistanceMeters(subject, point)));
  const region = useMemo(() => {
    const span = Math.max(spans.park / 4, (SPAN_FACTOR * radiusMeters) / METERS_PER_DEGREE);
    return createRegion({ lat, lng }, Math.min(span, MAX_SPAN_DEGREES));
  }, [lat, lng, radiusMeters]);
  return (
    <MapFrame style={{ pointerEvents: 'none' }}>
      <MapView
        label={t('map.parkLocation', { name: subject.name })}
        targetRegion={region}
        interactive={false}
        markers={[...others, subject].map((point, index) => ({
          key: `${index}:${point === subject}`,
          lat: point.lat,
          lng: point.lng,
          label: point.name,
          content: <ParkPin isSelected={point === subject} />,
        }))}
      />
      {others.length > 0 && (
        <Text
          aria-hidden
          variant="tag"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          style={styles.legend}
        >
          {subject.name}
        </Text>
      )}
    </MapFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '45%',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.onOverlay,
  },
}));
