import { existsSync } from 'node:fs';
import path from 'node:path';

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory: string) =>
        ['chromium', 'chromium-browser'].map((n) => path.join(directory, n)),
      )
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
}
