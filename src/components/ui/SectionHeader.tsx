import { StyleSheet } from 'react-native';
import { spacing } from '@/constants';
import { Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({ title, actionLabel, onAction }: SectionHeaderProps) {
  return (
    <Row wrap justify="space-between" gap="md" style={styles.header}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {actionLabel ? (
        <TextButton label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 20, rowGap: spacing.xs, marginTop: spacing.xs },
  title: { flexShrink: 1 },
  // The 44-point target overlaps the gaps around the header instead of enlarging it.
  action: { maxWidth: '100%', paddingVertical: spacing.md, marginVertical: -spacing.md },
});
