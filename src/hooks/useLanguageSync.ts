import { useEffect } from 'react';
import { subscribeToResume } from '@/lib/connection';
import { applyLanguageSetting } from '@/lib/i18n/language';
import { useSettings } from '@/lib/stores/settings';

/** Follows the language setting, and the phone's language, which Android changes in place. */
export function useLanguageSync(): void {
  const { language } = useSettings();

  useEffect(() => {
    const applyLanguage = () => void applyLanguageSetting(language);
    applyLanguage();
    return subscribeToResume(applyLanguage);
  }, [language]);
}
