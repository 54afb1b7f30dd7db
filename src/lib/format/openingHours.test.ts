import { formatOpeningHours } from './openingHours';

/** Replaces the no-break space before "AM" and "PM". */
function formatInEnglish(note: string): string {
  return formatOpeningHours(note, 'en-US', 'en').replaceAll('\u00a0', ' ');
}

test.each([
  ['24/7', 'Open 24 hours'],
  ['24/7 off', 'Closed'],
  ['dawn - dusk', 'Dawn–dusk'],
  ['Mo-Su 06:00-22:30', 'Daily 6 AM–10:30 PM'],
  ['Mo-Su 07:00-26:00', 'Daily 7 AM–2 AM'],
  ['PH,Sa,Su 12:00-sunset', 'Holidays, Sat, Sun 12 PM–sunset'],
  ['Sa 13:00-15:00,20:00-22:00', 'Sat 1 PM–3 PM, 8 PM–10 PM'],
  ['May-Oct 07:00-23:00', 'May–Oct 7 AM–11 PM'],
  ['Nov 7-Mar 13 12:00-19:00', 'Nov 7–Mar 13: 12 PM–7 PM'],
  ['Dec-Feb off "Snow, ice"', 'Dec–Feb closed (Snow, ice)'],
])('%s is %s', (note, expected) => {
  expect(formatInEnglish(note)).toBe(expected);
});

test.each(['; ', ', '])('a rule after %p starts a line', (separator) => {
  expect(formatInEnglish(`Mo-Fr 08:00-20:00${separator}Su off`)).toBe(
    'Mon–Fri 8 AM–8 PM\nSun closed',
  );
});

test('words and times follow the language and the region', () => {
  expect(formatOpeningHours('Tu-Th 15:00-sunset', 'de-DE', 'de')).toBe(
    'Di–Do 15:00–Sonnenuntergang',
  );
});

test.each(['Ask at the desk, Mo-Fr', 'Su[1] 10:00-12:00', '9:00 to sunset'])(
  '%p is kept',
  (note) => {
    expect(formatInEnglish(note)).toBe(note);
  },
);
