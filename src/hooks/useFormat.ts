import { useTranslation } from 'react-i18next';
import { type Formatters, getFormatters } from '@/lib/format/formatters';
import { useSettings } from '@/lib/stores/settings';

export function useFormat(): Formatters {
  const { language } = useTranslation().i18n;
  const { units } = useSettings();
  return getFormatters(language, units);
}
