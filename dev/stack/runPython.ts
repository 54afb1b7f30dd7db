import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage } from './exitWithMessage';
import { PYTHON, ROOT_DIRECTORY } from './paths';

/** Runs the server's interpreter in the foreground, and exits with its status if it fails. */
export function runPython(pythonArguments: string[], environment: Record<string, string>): void {
  const interpreter = path.join(ROOT_DIRECTORY, PYTHON);
  if (!existsSync(interpreter)) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
  const modulePaths = [ROOT_DIRECTORY, path.join(ROOT_DIRECTORY, 'server')];
  const { status } = spawnSync(interpreter, pythonArguments, {
    // Relative file arguments resolve against the directory in which `npm run` was typed.
    cwd: process.env.INIT_CWD,
    env: { ...process.env, ...environment, PYTHONPATH: modulePaths.join(path.delimiter) },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
