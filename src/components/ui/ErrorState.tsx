import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Renders a banner, for a section of a screen that otherwise loaded. */
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact = false }: ErrorStateProps) {
  const { t } = useTranslation('ui');
  const content = {
    icon: CloudOff,
    message: getErrorMessage(error),
    actionLabel: t('retry'),
    onAction: () => onRetry(),
  };
  return compact ? (
    <Banner {...content} />
  ) : (
    <EmptyState title={t('loadFailed')} sky="night" terrain="stairs" {...content} />
  );
}
