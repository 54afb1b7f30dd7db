import { configureTransport } from '@/lib/api/transport';
import { restoreAuthSession } from '@/lib/auth/authSession';
import { setOffline } from '@/lib/connection';
import type { Dependencies } from '@/lib/dependencies';
import { applyLanguageSetting } from '@/lib/i18n/language';
import { type Databases, openDatabases } from '@/lib/offline/databases';
import { getSettings, restoreSettings } from '@/lib/stores/settings';

/** Loads what the first screen needs from the device. It sends no request. */
export async function loadDeviceState(dependencies: Dependencies): Promise<Databases> {
  configureTransport(dependencies.api);
  setOffline(false);
  dependencies.temporaryFiles.deleteAll();
  const [databases] = await Promise.all([
    openDatabases(dependencies.openDatabase),
    restoreAuthSession(dependencies.tokenStore),
    restoreSettings(),
  ]);
  await applyLanguageSetting(getSettings().language);
  return databases;
}
