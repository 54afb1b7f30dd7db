import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import type { Language } from '../../src/locales';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export const THEMES = ['dark', 'light'] as const;

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

export const TEXT_SCALES = ['1', '1.3', '1.5', '2'];

export interface Variant {
  theme: (typeof THEMES)[number];
  size: keyof typeof VIEWPORTS;
  textScale?: number;
  language?: Language;
}

export function getScreenshotPath(
  feature: string,
  scene: string,
  { theme, size, textScale = 1, language = 'en' }: Variant,
): string {
  const parts = [scene, theme, size];
  if (textScale !== 1) parts.push(`x${textScale}`);
  if (language !== 'en') parts.push(language);
  return path.join(SCREENSHOT_DIRECTORY, feature, `${parts.join('.')}.png`);
}
