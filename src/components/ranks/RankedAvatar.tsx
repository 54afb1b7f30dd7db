import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Avatar, Icon } from '@/components/ui';
import { type ColorName, radius } from '@/constants';
import { createThemedStyles } from '@/lib/theme';

interface RankedAvatarProps {
  /** Absent for an anonymous row and for a vacant podium step. */
  handle?: string;
  size: number;
  ring?: ColorName;
}

export function RankedAvatar({ handle, size, ring }: RankedAvatarProps) {
  const styles = useStyles();
  if (handle) return <Avatar handle={handle} size={size} ring={ring} />;
  return (
    <View style={[styles.anonymous, { width: size, height: size }]}>
      <Icon icon={UserRound} size={size / 2} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anonymous: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.elevated,
  },
}));
