import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { ScreenOptions } from './e2e/screens/fixtures';
import baseConfig from './playwright.config';

const VIEWPORTS = {
  '320': { width: 320, height: 640 },
  '390': { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig<ScreenOptions>({
  ...baseConfig,
  testDir: 'e2e/screens',
  testIgnore: [],
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: {
      viewport,
      deviceScaleFactor: 2,
      screenshotDirectory: path.join(__dirname, 'screenshots', name),
    },
  })),
});
