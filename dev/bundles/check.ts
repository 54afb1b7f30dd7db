/** `npm run check:bundles`: the phone bundles build, and the production ones hold no dev/ module. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportBundles } from './exportBundles';

const FLAGS = ['--no-bytecode', '--source-maps'];

function listDevModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.filter((source) => source.startsWith('/dev/'));
}

for (const { platform, bundlePath } of exportBundles('.', ['ios', 'android'], FLAGS)) {
  assert.deepEqual(listDevModules(bundlePath), [], `The ${platform} bundle holds dev/ modules`);
  console.log(`The ${platform} production bundle builds and holds no dev/ module.`);
}

// This bundle must hold dev/ modules, which also shows that listDevModules finds them.
for (const { platform, bundlePath } of exportBundles('dev/phone', ['android'], FLAGS)) {
  assert.notDeepEqual(listDevModules(bundlePath), [], 'The dev/phone bundle holds no dev/ module');
  console.log(`The ${platform} bundle of dev/phone builds.`);
}
