import { defineConfig } from '@playwright/test';

import { buildE2eConfig } from './dev/stack/config';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: buildE2eConfig().previewUrl,
    // Without a GPU, Chromium would emulate one, which is slower than rendering in software.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'scene-data', testDir: 'e2e/scenes', testMatch: '*.setup.ts' },
    { name: 'accessibility', testDir: 'e2e/accessibility', dependencies: ['scene-data'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', dependencies: ['scene-data'] },
  ],
});
