import { resolveTimeZone } from './timeZone';

afterEach(() => jest.restoreAllMocks());

test('a supported zone keeps its name', () => {
  expect(resolveTimeZone('Europe/Paris')).toBe('Europe/Paris');
});

test('a renamed zone that the phone lacks resolves to its former name', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
    throw new RangeError('Invalid timezone name!');
  });

  expect(resolveTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
});

test('an unknown zone resolves to undefined', () => {
  expect(resolveTimeZone('Europe/Unknown')).toBeUndefined();
});
