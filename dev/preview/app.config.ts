import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../../app.config';

export default {
  ...createAppConfig('../../assets'),
  platforms: ['web'],
  web: { output: 'single' },
} satisfies ExpoConfig;
