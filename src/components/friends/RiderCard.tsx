import type { ComponentProps } from 'react';
import { Card } from '@/components/ui';
import { spacing } from '@/constants';
import { RiderRow } from './RiderRow';

/** A rider as an item of a screen's list. */
export function RiderCard(props: ComponentProps<typeof RiderRow>) {
  return (
    <Card style={{ padding: spacing.md }}>
      <RiderRow {...props} />
    </Card>
  );
}
