import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';

export type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

/** Runs `expo export` on a project directory, and returns the path of each platform's bundle. */
export function exportBundles(project: string, platforms: Platform[], flags: string[] = []) {
  const outputDirectory = path.join(DATA_DIRECTORY, 'export');
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformFlags, ...flags, '--output-dir', outputDirectory, project],
    {
      cwd: ROOT_DIRECTORY,
      env: { API_URL: 'https://api.example.com', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return platforms.map((platform) => ({
    platform,
    bundlePath: path.join(outputDirectory, fileMetadata[platform].bundle),
  }));
}
