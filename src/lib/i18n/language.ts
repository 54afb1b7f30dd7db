import { resolveLanguage } from '@/lib/format/deviceLocale';
import type { Settings } from '@/lib/stores/settings';
import { i18n } from './index';

export async function applyLanguageSetting(setting: Settings['language']): Promise<void> {
  const language = resolveLanguage(setting);
  if (language !== i18n.language) await i18n.changeLanguage(language);
}
