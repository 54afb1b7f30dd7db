import { createContext, type ReactNode, use } from 'react';

/** The app-wide banner, such as the retry banner, that every `Screen` shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Renders the app-wide banner in a screen that does not use `Screen`. */
export function ScreenBanner() {
  return use(ScreenBannerContext);
}
