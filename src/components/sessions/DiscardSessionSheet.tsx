import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';
import { useOutbox, useOutboxSession } from '@/hooks/sessions/useOutbox';

interface DiscardSessionSheetProps {
  sessionId: string;
  onDiscarded: () => void;
  onClose: () => void;
}

/** Confirms giving up a session that is active, queued or refused. It needs no connection. */
export function DiscardSessionSheet({ sessionId, onDiscarded, onClose }: DiscardSessionSheetProps) {
  const { t } = useTranslation('sessions');
  const outbox = useOutbox();
  const session = useOutboxSession(sessionId);
  const discard = useMutation({
    mutationFn: () =>
      session?.refusal ? outbox.dismissSession(session) : outbox.discardSession(sessionId),
    onSuccess: onDiscarded,
  });
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      loading={discard.isPending}
      error={discard.error}
      onConfirm={discard.mutate}
      onClose={onClose}
    />
  );
}
