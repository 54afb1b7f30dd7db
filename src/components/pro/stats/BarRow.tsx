import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Row, Text, Touchable, useIsLargeText } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';

interface BarRowProps {
  title: string;
  value: string;
  /** From 0 to 1. */
  progress: number;
  onPress?: () => void;
}

/** One row of a ranked list: a title and a value above a bar. */
export function BarRow({ title, value, progress, onPress }: BarRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <Row wrap={isLargeText} justify="space-between" style={styles.texts}>
        <Text
          variant="control"
          numberOfLines={2}
          style={[styles.title, isLargeText && styles.fullWidth]}
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" style={!isLargeText && styles.value}>
          {value}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={14} color="textSecondary" />}
      </Row>
      <View aria-hidden>
        <ProgressBar label={title} height={6} progress={progress} />
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${title}, ${value}`} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  fullWidth: { minWidth: '100%' },
  texts: { rowGap: 0 },
});
