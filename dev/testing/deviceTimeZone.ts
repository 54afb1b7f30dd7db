import { type Calendar, getCalendars } from 'expo-localization';

/** Changes the phone's zone for the current test. As on Hermes, `Date` keeps the previous one. */
export function setDeviceTimeZone(timeZone: string): void {
  const calendar = { timeZone, uses24hourClock: false, firstWeekday: 1 } as Calendar;
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}
