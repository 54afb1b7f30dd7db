import { useTranslation } from 'react-i18next';
import { Stack, Text } from '@/components/ui';
import type { FlaggedTarget } from '@/lib/api/moderation';

/** Who reported `target`, and why. */
export function FlagReasons({ target: { flags, flagCount } }: { target: FlaggedTarget }) {
  const { t } = useTranslation('community');
  return (
    <Stack gap="sm">
      {flags.map(({ id, reason, note, reporterHandle }) => (
        <Stack key={id}>
          <Text variant="caption" color="textSecondary">
            <Text variant="captionStrong">{t(`report.reasons.${reason}`)}</Text>
            {` · ${reporterHandle}`}
          </Text>
          {note && (
            <Text variant="caption" color="textSecondary">
              {t('quote', { text: note })}
            </Text>
          )}
        </Stack>
      ))}
      {flagCount > flags.length && (
        <Text variant="caption" color="textSecondary">
          {t('moderation.moreFlags', { count: flagCount - flags.length })}
        </Text>
      )}
    </Stack>
  );
}
