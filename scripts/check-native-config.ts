/** Checks the release's native configuration as Expo resolves it, which needs no native SDK. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { channelIds, soundFileName } from '@/constants/notifications.json';

import { runExpo } from './expo-cli';
import { dependencies } from '../package.json';

interface ManifestElement {
  $: Record<string, string>;
}

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.relaywatch.app';
const INTROSPECT_ARGUMENTS = ['config', '--type', 'introspect', '--json'];

const { _internal: internal, ...config } = JSON.parse(runExpo(INTROSPECT_ARGUMENTS));
const { infoPlist, entitlements } = internal.modResults.ios;
const { manifest } = internal.modResults.android.manifest;
const [application] = manifest.application;

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions(): (string | undefined)[] {
  return [...Object.keys(dependencies), ...internal.autolinkedModules]
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

function listAndroidPermissions(): (string | undefined)[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] as ManifestElement[]) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

test('both platforms have the same identifier', () => {
  assert.deepEqual(
    [config.ios.bundleIdentifier, manifest.$.package],
    [APPLICATION_ID, APPLICATION_ID],
  );
});

test('the icons, the splash images and the alarm sound exist', () => {
  const assetPaths = new Set(JSON.stringify(config).match(/assets\/[\w/-]+\.\w+/g));

  assert.deepEqual([...assetPaths].filter((assetPath) => existsSync(assetPath)).sort(), [
    'assets/images/adaptive-icon.png',
    'assets/images/icon.png',
    'assets/images/notification-icon.png',
    'assets/images/splash-icon-dark.png',
    'assets/images/splash-icon.png',
    `assets/sounds/${soundFileName}`,
  ]);
});

test('the server address is embedded', () => {
  assert.equal(config.extra.serverUrl, 'https://relaywatch.example');
});

test('a plain-HTTP server address fails the build', () => {
  assert.throws(
    () => runExpo(INTROSPECT_ARGUMENTS, 'http://relaywatch.example'),
    /EXPO_PUBLIC_SERVER_URL/,
  );
});

test('iOS allows no plain HTTP', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('iOS has only the entitlements for time-sensitive push', () => {
  assert.deepEqual(entitlements, {
    'aps-environment': 'production',
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('iOS has only the background modes of the catch-up task', () => {
  assert.deepEqual([...infoPlist.UIBackgroundModes].sort(), ['fetch', 'processing']);
});

test('iOS asks for no protected resource', () => {
  // A build phase of expo-dev-client removes the description with this text from release builds.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !infoPlist[key].includes('Expo Dev Launcher'),
  );

  assert.deepEqual(usageKeys, []);
});

test('Android has only the permissions for networking, notifications, sound and haptics', () => {
  assert.deepEqual(listAndroidPermissions(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('Android puts a push without a channel on the alarm channel', () => {
  const defaultChannel = (application['meta-data'] as ManifestElement[]).find(({ $: attributes }) =>
    attributes['android:name']?.endsWith('.default_notification_channel_id'),
  );

  assert.equal(defaultChannel?.$['android:value'], channelIds.alarm);
});

test('Android excludes the offline cache from cloud backups', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});
