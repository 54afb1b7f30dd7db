import { useTranslation } from 'react-i18next';
import { WebLinkRow } from '@/components/settings/WebLinkRow';
import { ListGroup, Logo, Screen, SectionHeader, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { appVersion } from '@/lib/buildConfig';

const CREDITS = [
  {
    key: 'parks',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'cities', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'outlines', name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
  {
    key: 'timeZones',
    name: 'Timezone Boundary Builder',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  { key: 'countryNames', name: 'Unicode CLDR', url: 'https://cldr.unicode.org' },
  { key: 'fonts', name: 'Inter, Barlow Condensed', url: 'https://openfontlicense.org' },
  { key: 'icons', name: 'Lucide', url: 'https://lucide.dev/license' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen scroll title={t('about.title')}>
      <Stack align="center" gap="sm" style={{ paddingVertical: spacing.lg }}>
        <Logo size={80} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text color="textSecondary">{t('about.version', { version: appVersion })}</Text>
      </Stack>

      <SectionHeader title={t('about.creditsTitle')} />
      <ListGroup>
        {CREDITS.map(({ key, name, url }) => (
          <WebLinkRow key={key} title={name} subtitle={t(`about.credits.${key}`)} url={url} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('about.translations')}
      </Text>
    </Screen>
  );
}
