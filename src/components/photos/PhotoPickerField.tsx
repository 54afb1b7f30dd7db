import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui';
import type { LocalPhoto } from '@/lib/offline/outboxTypes';
import { MAX_PHOTO_COUNT } from '@/lib/sessions/limits';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoPickerFieldProps extends Partial<FieldProps> {
  photos: readonly LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
  maxCount?: number;
}

/** A form field of photos. On submit, pass each to `useQueuePhoto`. */
export function PhotoPickerField({
  photos,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  ...field
}: PhotoPickerFieldProps) {
  const { t } = useTranslation('sessions');
  const limit = maxCount - photos.length;
  const picker = usePhotoPicker({ limit, onPick: (picked) => onChange([...photos, ...picked]) });
  return (
    <Field label={t('photos.title')} hint={t('photos.limit', { count: maxCount })} {...field}>
      <PhotoGrid
        photos={photos}
        onRemove={(removed) => onChange(photos.filter(({ id }) => id !== removed.id))}
        onAdd={limit > 0 ? picker.openMenu : undefined}
        isAdding={picker.isConverting}
      />
      {picker.overlay}
    </Field>
  );
}
