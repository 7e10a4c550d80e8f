import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  forbidOnly: Boolean(process.env.CI),
  // A toast lasts 5 s of real time, which a stalled machine can exceed.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: {
      ...CHROMIUM_LAUNCH_OPTIONS,
      // A test's page closes before V8's optimising compilers repay their CPU time.
      args: [...CHROMIUM_LAUNCH_OPTIONS.args, '--js-flags=--max-opt=1'],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  webServer: {
    command: `vite build --logLevel error && vite preview --port ${port} --strictPort`,
    url: baseURL,
    // PREVIEW_PORT names a running `npm run dev`.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
  },
});
