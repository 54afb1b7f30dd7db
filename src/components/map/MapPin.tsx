import Check from 'lucide-react-native/icons/check';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import { applyOpacity, createThemedStyles } from '@/lib/theme';

interface ParkPinProps {
  isVisited?: boolean;
  isSelected?: boolean;
}

export function ParkPin({ isVisited = false, isSelected = false }: ParkPinProps) {
  const styles = useStyles();
  return (
    <View style={[styles.target, isSelected && styles.selectedHalo]}>
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <Icon icon={isVisited ? Check : MapPinIcon} size={isSelected ? 22 : 18} color="onAccent" />
      </View>
    </View>
  );
}

export function ClusterPin({ parkCount }: { parkCount: number }) {
  const { formatNumber } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.disc, styles.cluster]}>
        <Text variant="control" color="onAccent" allowFontScaling={false} numberOfLines={1}>
          {formatNumber(parkCount)}
        </Text>
      </View>
    </View>
  );
}

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={[styles.target, styles.positionHalo]}>
      <View style={styles.positionDot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: {
    minWidth: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onAccent,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  cluster: { minWidth: 42, height: 42, paddingHorizontal: spacing.sm },
  selectedHalo: { padding: 6, backgroundColor: applyOpacity(colors.accent, 0.45) },
  selectedDisc: { minWidth: 52, height: 52, backgroundColor: colors.onOverlay },
  positionHalo: { backgroundColor: applyOpacity(colors.mapPosition, 0.22) },
  positionDot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: colors.onOverlay,
    borderRadius: radius.pill,
    backgroundColor: colors.mapPosition,
  },
}));
