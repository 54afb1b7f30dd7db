import Constants from 'expo-constants';

/** The `extra` section of app.config.ts. */
export interface BuildConfig {
  apiUrl: string;
}

export const buildConfig = Constants.expoConfig?.extra as BuildConfig;

export const appVersion = Constants.expoConfig?.version ?? '';
