import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI on the release project and returns its standard output. */
export function runExpo(cliArguments: string[], serverUrl = 'https://relaywatch.example'): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
}
