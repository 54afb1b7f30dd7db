import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/constants';

interface ChipGroupProps extends ViewProps {
  /** Keeps the chips on one scrolling line that extends over the screen margins. */
  scroll?: boolean;
}

export function ChipGroup({ scroll = false, style, ...props }: ChipGroupProps) {
  if (!scroll) {
    return <View style={[styles.row, styles.wrapped, style]} {...props} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View style={[styles.row, styles.inset, style]} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.xxs },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  inset: { paddingHorizontal: spacing.screen },
});
