import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/locales';
import { useUpdatePreferences } from './useUpdatePreferences';

/** Sends the app's language when it differs from the one in which the server writes mail. */
export function useMailLanguageSync(serverLanguage: Language | undefined): void {
  const language = useTranslation().i18n.language as Language;
  const { mutate } = useUpdatePreferences();

  useEffect(() => {
    if (serverLanguage && serverLanguage !== language) mutate({ language });
  }, [language, serverLanguage, mutate]);
}
