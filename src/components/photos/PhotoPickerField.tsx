import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import type { LocalPhoto } from '@/lib/offline/outboxTypes';
import { MAX_PHOTO_COUNT } from '@/lib/sessions/limits';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoPickerFieldProps extends Partial<FieldProps> {
  photos: readonly LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
  maxCount?: number;
}

/** A form field of photos. On submit, pass each to `useQueuePhoto`: unmounting deletes the rest. */
export function PhotoPickerField({
  photos,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  ...field
}: PhotoPickerFieldProps) {
  const { t } = useTranslation('sessions');
  const { temporaryFiles } = useDependencies();
  const limit = maxCount - photos.length;
  const picker = usePhotoPicker({ limit, onPick: (picked) => onChange([...photos, ...picked]) });

  const deleteFiles = useEffectEvent(() => {
    for (const { uri } of photos) temporaryFiles.deleteFile(uri);
  });
  useEffect(() => () => deleteFiles(), []);

  function removePhoto(removedId: string) {
    const removed = photos.find(({ id }) => id === removedId);
    if (removed) temporaryFiles.deleteFile(removed.uri);
    onChange(photos.filter(({ id }) => id !== removedId));
  }

  return (
    <Field label={t('photos.title')} hint={t('photos.limit', { count: maxCount })} {...field}>
      <PhotoGrid
        photos={photos}
        onRemove={({ id }) => removePhoto(id)}
        onAdd={limit > 0 ? picker.openMenu : undefined}
        isAdding={picker.isConverting}
      />
      {picker.overlay}
    </Field>
  );
}
