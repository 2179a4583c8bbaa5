import type { ConfigContext, ExpoConfig } from 'expo/config';

/** A variable that is copied from .env.example and left blank counts as unset. */
function readVariable(name: string): string | undefined {
  const value = process.env[name]?.trim();
  return value === '' ? undefined : value;
}

/** Applies the firm's native settings from the environment to `config`, the content of app.json. */
export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: readVariable('IOS_BUNDLE_ID') ?? config.ios?.bundleIdentifier,
      appleTeamId: readVariable('APPLE_TEAM_ID'),
    },
    android: {
      ...config.android,
      package: readVariable('ANDROID_PACKAGE') ?? config.android?.package,
      // Always set, so that a missing file fails the native build instead of disabling push.
      googleServicesFile: readVariable('GOOGLE_SERVICES_FILE') ?? './google-services.json',
    },
  };
}
