import { View } from 'react-native';
import { Avatar } from '@/components/ui';
import { radius } from '@/constants';
import { useTheme } from '@/lib/theme';

const MAX_AVATAR_COUNT = 3;

interface AvatarStackProps {
  handles: readonly string[];
  size: number;
  /** The colour behind the stack, which outlines each avatar. */
  outline: 'background' | 'surface';
}

/** The first few riders' avatars, overlapping. */
export function AvatarStack({ handles, size, outline }: AvatarStackProps) {
  const borderColor = useTheme().colors[outline];
  return (
    <View style={{ flexDirection: 'row' }}>
      {handles.slice(0, MAX_AVATAR_COUNT).map((handle, index) => (
        <View
          key={handle}
          style={{
            marginLeft: index === 0 ? 0 : -size / 4,
            borderWidth: 2,
            borderRadius: radius.pill,
            borderColor,
          }}
        >
          <Avatar handle={handle} size={size} />
        </View>
      ))}
    </View>
  );
}
