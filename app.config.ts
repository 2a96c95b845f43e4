import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { requireSecureServerUrl } from './src/api/server-url';
import { channelIds, soundFileName } from './src/constants/notifications.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.relaywatch.app';
const ACCENT_COLOR = '#0B7285';

export function createAppConfig(environment: 'development' | 'production'): ExpoConfig {
  return {
    name: 'Relaywatch',
    slug: 'relaywatch',
    version,
    platforms: ['ios', 'android'],
    icon: `${__dirname}/assets/images/icon.png`,
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: environment === 'development',
        },
      },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // The offline cache holds site data, which must not leave the phone in a backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${__dirname}/assets/images/adaptive-icon.png`,
        monochromeImage: `${__dirname}/assets/images/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      'expo-background-task',
      [
        'expo-notifications',
        {
          icon: `${__dirname}/assets/images/notification-icon.png`,
          color: ACCENT_COLOR,
          defaultChannel: channelIds.alarm,
          sounds: [`${__dirname}/assets/sounds/${soundFileName}`],
          mode: environment,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${__dirname}/assets/images/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: '#F1F3F5',
          dark: {
            image: `${__dirname}/assets/images/splash-icon-dark.png`,
            backgroundColor: '#0C1013',
          },
        },
      ],
    ],
    experiments: { reactCompiler: true },
  };
}

export default function createReleaseConfig(): ExpoConfig {
  // index.tsx reads this from `extra`, because Metro's cache can keep an outdated inlined variable.
  const serverUrl = requireSecureServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  return { ...createAppConfig('production'), extra: { serverUrl } };
}
