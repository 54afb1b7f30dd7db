import { getLocales, type Locale } from 'expo-localization';
import { ApiError } from '@/lib/api/ApiError';
import { getErrorMessage } from './errorMessage';
import { i18n } from './index';
import { applyLanguageSetting } from './language';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [['de'], 'de'],
  [['pt'], 'pt-BR'],
  [['ca', 'es', 'en'], 'es'],
  [['ja'], 'en'],
])('a phone that prefers %j gets %s', async (languageCodes, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode })) as [Locale];
  jest.mocked(getLocales).mockReturnValueOnce(locales);

  await applyLanguageSetting('system');

  expect(i18n.language).toBe(expected);
});

test('a chosen language words the server’s error codes', async () => {
  await applyLanguageSetting('pt-BR');

  const error = new ApiError(409, { code: 'handle_taken', message: 'Handle is not available' });
  expect(getErrorMessage(error)).toBe('Esse usuário já existe. Tente outro.');
});
