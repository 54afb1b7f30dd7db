import { View, type ViewProps } from 'react-native';
import { radius } from '@/constants';
import { createThemedStyles } from '@/lib/theme';

/** A rounded box for a map inside a scrolling screen. */
export function MapFrame({ style, ...props }: ViewProps) {
  return <View style={[useStyles().frame, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 168,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mapLand,
  },
}));
