import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '@/lib/format/formatters';
import { useSettings } from '@/lib/stores/settings';

export function useFormat(): Formatters {
  const { language } = useTranslation().i18n;
  const { units } = useSettings();
  return useMemo(() => createFormatters(language, units), [language, units]);
}
