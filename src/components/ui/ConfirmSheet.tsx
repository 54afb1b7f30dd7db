import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: Error | null;
  /** The caller closes the sheet, so it can stay open while the action runs. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation('ui');
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={sheet.onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
