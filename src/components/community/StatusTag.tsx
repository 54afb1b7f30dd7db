import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Merge from 'lucide-react-native/icons/merge';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Row, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { ParkReference } from '@/lib/api/contributions';

const STATUS_STYLES = {
  pending: { icon: Clock, color: 'warning' },
  approved: { icon: Check, color: 'success' },
  rejected: { icon: X, color: 'danger' },
  closed: { icon: Ban, color: 'textSecondary' },
  merged: { icon: Merge, color: 'freeze' },
} as const;

interface StatusTagProps {
  status: ParkReference['status'];
  createdAt: string;
}

/** Where a submitted park or a suggested edit stands, and when it was sent. */
export function StatusTag({ status, createdAt }: StatusTagProps) {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormat();
  return (
    <Row wrap justify="space-between">
      <Tag label={t(`submissions.status.${status}`)} {...STATUS_STYLES[status]} />
      <Text variant="caption" color="textSecondary">
        {formatRelativeTime(createdAt)}
      </Text>
    </Row>
  );
}
