import openApi from '../../server/openapi.json';
import { catalogues, LANGUAGES, type Language } from './index';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const english = new Map(flattenTexts(catalogues.en));

/** The English keys, with each plural in the forms that `language` has. */
function listExpectedKeys(language: Language): string[] {
  const keys = [...english.keys()].flatMap((key) => {
    const match = PLURAL_SUFFIX.exec(key);
    if (!match) return [key];
    const type = match[1] ? 'ordinal' : 'cardinal';
    const { pluralCategories } = new Intl.PluralRules(language, { type }).resolvedOptions();
    return pluralCategories.map((category) => key.replace(/[a-z]+$/, category));
  });
  return [...new Set(keys)].sort();
}

function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/\{\{.*?\}\}|<\/?\w+>/g))].sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(catalogues[language]);

  test('has the English keys, in its own plural forms', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(listExpectedKeys(language));
  });

  test('has the placeholders of the English texts', () => {
    const mismatches = texts.filter(([key, text]) => {
      const source = english.get(key) ?? english.get(key.replace(/[a-z]+$/, 'other'));
      return listPlaceholders(text).join() !== listPlaceholders(source).join();
    });

    expect(mismatches).toEqual([]);
  });
});

const wordedCodes = [...english.keys()].flatMap((key) => /^\w+\.errors\.(.+)/.exec(key)?.[1] ?? []);

test('every error code of the API is worded', () => {
  const apiCodes = openApi.components.schemas.ErrorBody.properties.code.enum;

  expect(apiCodes.filter((code) => !wordedCodes.includes(code))).toEqual([]);
});

test('no error code is worded in two namespaces, where one would hide the other', () => {
  expect(wordedCodes.filter((code, index) => wordedCodes.indexOf(code) !== index)).toEqual([]);
});
