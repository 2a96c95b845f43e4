import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/benchmarks',
  testMatch: '*.benchmark.ts',
  workers: 1,
  // A sheet's time would otherwise include its animation.
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
