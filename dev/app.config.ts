import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig('development'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};

export default config;
