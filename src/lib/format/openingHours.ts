import { i18n } from '@/lib/i18n';
import { formatInstant } from './dates';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const KEYWORDS = {
  '24/7': 'alwaysOpen',
  'Mo-Su': 'daily',
  PH: 'holidays',
  '24/7 off': 'closed',
  off: 'closed',
  closed: 'closed',
  open: 'open',
  dawn: 'dawn',
  dusk: 'dusk',
  sunrise: 'sunrise',
  sunset: 'sunset',
} as const;
const SEPARATORS: Record<string, string> = { '-': '–', ',': ', ', ';': '\n', ':': ':', ' ': ' ' };

/** Starts on a Monday, so that its first seven days give the names of `WEEKDAYS`. */
const REFERENCE_YEAR = 2024;
/** A quoted comment, a keyword with punctuation, a time, a date, a word, or any other character. */
const TOKEN =
  /"[^"]*"|24\/7(?: off)?|Mo-Su|\d\d?:\d\d|[A-Z][a-z]{2} \d\d?(?!:?\d)|[A-Za-z]+|[\s\S]/g;
/** A comma also starts a rule, if it follows the end of one and precedes a day or a month. */
const ADDITIONAL_RULE = /(:\d\d|dusk|sunset|off|"),(?=[A-Z])/g;
/** It gets a colon, so that its last number does not run into a time. */
const DATE_RANGE = /(-[A-Z][a-z]{2} \d\d?) /g;

function isKeyword(token: string): token is keyof typeof KEYWORDS {
  return Object.hasOwn(KEYWORDS, token);
}

/** Returns undefined for a `token` outside the supported syntax. */
function formatToken(token: string, locale: string, language: string): string | undefined {
  if (isKeyword(token)) return i18n.t(`explore:hours.${KEYWORDS[token]}`, { lng: language });
  if (/^".*"$/.test(token)) return `(${token.slice(1, -1)})`;
  if (WEEKDAYS.includes(token)) {
    const day = Date.UTC(REFERENCE_YEAR, 0, WEEKDAYS.indexOf(token) + 1);
    return formatInstant(day, 'weekdayShort', locale, 'UTC');
  }
  if (/^\d+:\d+$/.test(token)) {
    const [hours, minutes] = token.split(':').map(Number);
    const time = Date.UTC(REFERENCE_YEAR, 0, 1, hours, minutes);
    // "9:00 AM" becomes "9 AM" with a no-break space, and "09:00" stays.
    return formatInstant(time, 'time', locale, 'UTC').replace(/(?::00)?\s(?=[ap])/i, '\u00a0');
  }
  const [month = '', dayOfMonth] = token.split(' ');
  if (MONTHS.includes(month)) {
    const date = Date.UTC(REFERENCE_YEAR, MONTHS.indexOf(month), Number(dayOfMonth ?? 1));
    return formatInstant(date, dayOfMonth ? 'short' : 'monthShort', locale, 'UTC');
  }
  return Object.hasOwn(SEPARATORS, token) ? SEPARATORS[token] : undefined;
}

/**
 * Words OpenStreetMap's `opening_hours` syntax, one rule a line: "Mo-Fr 08:00-dusk" becomes
 * "Mon–Fri 8 AM–dusk". Any other `note`, such as a rider's own text, keeps its words.
 */
export function formatOpeningHours(note: string, locale: string, language: string): string {
  const compactNote = note.replace(/("[^"]*")|\s*([-,;])\s*/g, '$1$2');
  const rules = compactNote.replace(ADDITIONAL_RULE, '$1;').replace(DATE_RANGE, '$1: ');
  const tokens = rules.match(TOKEN) ?? [];
  const words = tokens.map((token) => formatToken(token, locale, language));
  if (words.includes(undefined)) return note.replace(/;\s*/g, '\n').trim();
  return words
    .join('')
    .trim()
    .replace(/^./gm, (letter) => letter.toUpperCase());
}
