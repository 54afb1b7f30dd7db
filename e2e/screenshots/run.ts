/**
 * `npm run screenshots -- [PATTERN...] [--theme dark,light] [--size small,medium,large]
 * [--text-scale 1,2] [--language en,de] [--sheet]`
 */
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithMessage } from '../../dev/stack/exitWithMessage';
import { LANGUAGES } from '../../src/locales';
import { writeContactSheets } from './contactSheets';
import { SCREENSHOT_DIRECTORY, TEXT_SCALES, THEMES, VIEWPORTS } from './variants';

function parseChoices(option: string, value: string | undefined, choices: readonly string[]) {
  const selected = value?.split(',') ?? choices;
  if (!selected.every((choice) => choices.includes(choice))) {
    exitWithMessage(`--${option} must be a list of ${choices.join(',')}; received "${value}".`);
  }
  return selected;
}

function listScreenshotsSince(startTime: number): string[] {
  return readdirSync(SCREENSHOT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.png'))
    .map((name) => ({ name, time: statSync(path.join(SCREENSHOT_DIRECTORY, name)).mtimeMs }))
    .filter(({ time }) => time >= startTime)
    .sort((first, second) => first.time - second.time)
    .map(({ name }) => path.join(SCREENSHOT_DIRECTORY, name));
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals: patterns } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string' },
      size: { type: 'string' },
      'text-scale': { type: 'string', default: '1' },
      language: { type: 'string', default: 'en' },
      sheet: { type: 'boolean' },
    },
  });
  const themes = parseChoices('theme', values.theme, THEMES);
  const sizes = parseChoices('size', values.size, Object.keys(VIEWPORTS));
  const textScales = parseChoices('text-scale', values['text-scale'], TEXT_SCALES).map(Number);
  const languages = parseChoices('language', values.language, LANGUAGES);
  const variants = languages
    .flatMap((language) => textScales.map((textScale) => ({ language, textScale })))
    .flatMap((variant) => sizes.map((size) => ({ ...variant, size })))
    .flatMap((variant) => themes.map((theme) => ({ ...variant, theme })));

  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  const startTime = Date.now();
  const { status } = spawnSync(
    'playwright',
    ['test', '--config', 'e2e', '--project', 'scenes', '--grep', patterns.join('|') || '.'],
    { env: { ...process.env, SCREENSHOT_VARIANTS: JSON.stringify(variants) }, stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;

  const imagePaths = listScreenshotsSince(startTime);
  console.log(`Wrote ${imagePaths.length} screenshots to ${SCREENSHOT_DIRECTORY}`);
  if (values.sheet) console.log((await writeContactSheets(imagePaths)).join('\n'));
}

takeScreenshots();
