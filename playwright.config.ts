import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import { APP_URL, PANEL_URL, PORTS, SERVER_URL } from './e2e/support/urls';

const START_TIMEOUT_MS = 600_000;
const EXPORT_DIRECTORY = path.join(__dirname, 'dev', 'dist', `e2e-${PORTS.web}`);
// Metro caches inlined EXPO_PUBLIC_* values under TMPDIR, so each set of ports gets its own cache.
const CACHE_DIRECTORY = path.join(__dirname, 'node_modules', '.cache', `e2e-${PORTS.web}`);

export default defineConfig({
  testDir: 'e2e',
  // It shows screens that the other tours already check, so it runs only for screenshots.
  testIgnore: 'screens/texts.spec.ts',
  fullyParallel: true,
  // More workers than a small machine has cores, because several tests wait out real durations.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000 } },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: [
    {
      name: 'server',
      command: `poetry -C server run python -m dev --scratch --web-port ${PORTS.web} --gateway-port ${PORTS.gateway} --panel-port ${PORTS.panel} --app-port ${PORTS.app}`,
      url: PANEL_URL,
      timeout: START_TIMEOUT_MS,
      // The server drops its scratch database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'app',
      cwd: 'dev',
      command: [
        'mkdir -p "$TMPDIR"',
        'npx expo export --platform web --no-minify --output-dir "$EXPORT_DIRECTORY"',
        `poetry -C ../server run python -m http.server ${PORTS.app} --bind 127.0.0.1 --directory "$EXPORT_DIRECTORY" 2>/dev/null`,
      ].join(' && '),
      env: {
        EXPORT_DIRECTORY,
        TMPDIR: CACHE_DIRECTORY,
        EXPO_PUBLIC_SERVER_URL: SERVER_URL,
        EXPO_PUBLIC_DEV_PANEL_URL: PANEL_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      url: APP_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
