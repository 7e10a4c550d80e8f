import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/screenshots',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: [baseConfig.webServer!]
    .flat()
    .map(server => ({ ...server, cwd: '../..' })),
});
