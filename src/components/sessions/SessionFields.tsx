import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, ListGroup, SwitchRow } from '@/components/ui';
import type { SessionFormValues } from '@/hooks/sessions/useSessionForm';
import type { RideSession } from '@/lib/api/sessions';
import { MAX_NOTES_LENGTH } from '@/lib/sessions/limits';
import { EndTimeField } from './EndTimeField';
import { TrickPicker } from './TrickPicker';

interface SessionFieldsProps {
  control: Control<SessionFormValues>;
  session: Pick<RideSession, 'park' | 'startedAt' | 'endedAt'>;
  hasPhotos: boolean;
  photosField?: ReactNode;
}

/** The fields that End session and Edit session share. */
export function SessionFields({ control, session, hasPhotos, photosField }: SessionFieldsProps) {
  const { t } = useTranslation('sessions');
  const { field: endedAt } = useController({ control, name: 'endedAt' });
  const { field: trickTags } = useController({ control, name: 'trickTags' });
  const { field: isPrivate } = useController({ control, name: 'isPrivate' });
  const { field: sharesPhotos } = useController({ control, name: 'sharesPhotosWithPark' });

  return (
    <>
      <EndTimeField
        startedAt={session.startedAt}
        timeZone={session.park.timeZone}
        endedAt={endedAt.value ?? session.endedAt}
        originalEndedAt={session.endedAt}
        onChange={endedAt.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        multiline
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        hint={t('form.notesHint')}
        characterLimit={MAX_NOTES_LENGTH}
      />
      <TrickPicker
        label={t('tricks.title')}
        tricks={trickTags.value}
        onChange={trickTags.onChange}
      />
      {photosField}
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          title={t('form.private')}
          subtitle={t('form.privateHint')}
          value={isPrivate.value}
          onChange={isPrivate.onChange}
        />
        {(hasPhotos || sharesPhotos.value) && !isPrivate.value && (
          <SwitchRow
            icon={Images}
            title={t('form.sharePhotos')}
            subtitle={t('form.sharePhotosHint')}
            value={sharesPhotos.value}
            onChange={sharesPhotos.onChange}
          />
        )}
      </ListGroup>
    </>
  );
}
