import { cp } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DRAWABLE_PATH = 'app/src/main/res/drawable/notification_icon.xml';

/** Adds the vector drawable at `iconPath` to the Android project as `notification_icon`. */
export const withNotificationIcon: ConfigPlugin<string> = (config, iconPath) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, iconPath), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
