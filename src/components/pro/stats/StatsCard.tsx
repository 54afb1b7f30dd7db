import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';

interface StatsCardProps {
  title: string;
  /** Shown beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function StatsCard({ title, action, children }: StatsCardProps) {
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  title: { paddingVertical: spacing.xs },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    rowGap: 0,
    alignContent: 'center',
    marginBottom: -spacing.xs,
  },
});
