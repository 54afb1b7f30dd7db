import { View } from 'react-native';

/** One colour of a legend. */
export function Swatch({ color }: { color: string | undefined }) {
  return <View style={{ width: 11, height: 11, borderRadius: 3, backgroundColor: color }} />;
}
