/** Runs a command of dev/server/cli.py with the settings of `npm run dev`. */
import { createDevEnvironment } from './stack/environment';
import { runPython } from './stack/runPython';

runPython(['-m', 'dev.server.cli', ...process.argv.slice(2)], createDevEnvironment());
