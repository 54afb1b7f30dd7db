import Constants from 'expo-constants';

/** The operator's web pages. Settings lists those that are set. */
export interface OperatorLinks {
  support?: string;
  privacyPolicy?: string;
}

/** The `extra` section of app.config.ts. */
export interface BuildConfig {
  apiUrl: string;
  links: OperatorLinks;
}

export const buildConfig = Constants.expoConfig?.extra as BuildConfig;

export const appVersion = Constants.expoConfig?.version ?? '';
