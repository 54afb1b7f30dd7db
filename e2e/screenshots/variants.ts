import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export const THEMES = ['dark', 'light'] as const;

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

export interface Variant {
  theme: (typeof THEMES)[number];
  size: keyof typeof VIEWPORTS;
}

export function getScreenshotPath(
  feature: string,
  scene: string,
  { theme, size }: Variant,
): string {
  return path.join(SCREENSHOT_DIRECTORY, feature, `${scene}.${theme}.${size}.png`);
}
