import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

// Expo resolves asset paths from this directory, one level below app.json.
const productionConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./assets/', '"../assets/'),
) as ExpoConfig;

const devConfig: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: productionConfig.icon },
};

export default devConfig;
