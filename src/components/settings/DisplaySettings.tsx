import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui';
import { type Settings, updateSettings, useSettings } from '@/lib/stores/settings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales';
import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const systemOption = { value: 'system', label: t('display.system') } as const;

  return (
    <ListGroup>
      <ChoiceRow<Settings['theme']>
        title={t('display.theme')}
        icon={SunMoon}
        options={[
          systemOption,
          { value: 'dark', label: t('display.dark') },
          { value: 'light', label: t('display.light') },
        ]}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ChoiceRow<Settings['units']>
        title={t('display.units')}
        icon={Ruler}
        options={[
          systemOption,
          { value: 'metric', label: t('display.metric') },
          { value: 'imperial', label: t('display.imperial') },
        ]}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <ChoiceRow<Settings['language']>
        title={t('display.language')}
        icon={Languages}
        options={[
          systemOption,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
    </ListGroup>
  );
}
