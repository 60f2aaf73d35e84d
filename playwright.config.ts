import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const previewPort = process.env.PREVIEW_PORT ?? '8090';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', fullyParallel: true },
  ],
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: process.env.CI !== undefined,
  // A shared CI machine can stall a gesture; the report still marks such a test as flaky.
  retries: process.env.CI === undefined ? 0 : 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `expo start --port ${previewPort}`,
    cwd: 'dev',
    url: `http://localhost:${previewPort}/status`,
    env: { EXPO_OFFLINE: '1', BROWSER: 'none' },
    reuseExistingServer: process.env.CI === undefined,
    timeout: 180_000,
  },
});
