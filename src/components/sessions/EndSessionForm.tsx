import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useSessionPhotoPicker } from '@/components/photos/useSessionPhotoPicker';
import { Banner, Button, Field, FormScreen } from '@/components/ui';
import { useOutbox, useSaveDraft } from '@/hooks/sessions/useOutbox';
import { type SessionFormValues, useSessionForm } from '@/hooks/sessions/useSessionForm';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { OutboxSession } from '@/lib/offline/outboxTypes';
import { MAX_PHOTO_COUNT } from '@/lib/sessions/limits';
import { getEndTime } from '@/lib/sessions/time';
import { SessionFields } from './SessionFields';

interface EndSessionFormProps {
  session: OutboxSession;
  onEnded: () => void;
}

/** Every change is saved as the session's draft, so leaving the form loses nothing. */
export function EndSessionForm({ session, onEnded }: EndSessionFormProps) {
  const { t } = useTranslation('sessions');
  const outbox = useOutbox();
  const saveDraft = useSaveDraft(session.id);
  const picker = useSessionPhotoPicker(session);
  const { control, handleSubmit, subscribe } = useSessionForm(session.details);
  const end = useMutation({
    mutationFn: ({ endedAt, ...details }: SessionFormValues) =>
      outbox.endSession(session.id, endedAt ?? getEndTime(session), details),
    onSuccess: onEnded,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { endedAt: _, ...draft } }) => saveDraft(draft),
      }),
    [subscribe, saveDraft],
  );

  const photosField = (
    <Field label={t('photos.title')} hint={t('photos.limit', { count: MAX_PHOTO_COUNT })}>
      <PhotoGrid
        photos={picker.photos}
        onRemove={({ id }) => outbox.removePhoto(id)}
        onAdd={picker.isFull ? undefined : picker.openMenu}
        isAdding={picker.isConverting}
      />
    </Field>
  );
  const footer = (
    <>
      {end.error && <Banner tone="danger" message={getErrorMessage(end.error)} />}
      <Button
        label={t('form.saveSession')}
        loading={end.isPending}
        onPress={handleSubmit((values) => end.mutate(values))}
      />
    </>
  );
  return (
    <FormScreen title={t('active.end')} footer={footer}>
      <SessionFields
        control={control}
        session={session}
        hasPhotos={picker.photos.length > 0}
        photosField={photosField}
      />
      {picker.overlay}
    </FormScreen>
  );
}
