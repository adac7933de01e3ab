import { defineConfig } from '@playwright/test';
import { DEV_SERVER_CONFIG } from '@/dev/playwright-config';

export default defineConfig(DEV_SERVER_CONFIG, {
  testMatch: '*.screenshots.ts',
  use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 640 } } },
    {
      name: 'tablet',
      use: { viewport: { width: 900, height: 1100 }, deviceScaleFactor: 1, colorScheme: 'dark' },
    },
    { name: 'large-text', metadata: { fontScale: 2 } },
  ],
});
