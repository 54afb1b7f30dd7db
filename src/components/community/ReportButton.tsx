import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';
import type { FlagTargetType } from '@/lib/api/contributions';

interface ReportButtonProps {
  label: string;
  targetType: FlagTargetType;
  targetId: string;
}

/** A small flag at the trailing edge of a card's row. It opens Report a problem. */
export function ReportButton({ label, ...target }: ReportButtonProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('ReportProblem', target)}
      style={styles.target}
    >
      <Icon icon={Flag} size={15} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -spacing.md,
    marginLeft: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
