import { defineConfig } from '@playwright/test';
import { DEV_SERVER_CONFIG } from '@/dev/playwright-config';

export default defineConfig(DEV_SERVER_CONFIG, {
  testMatch: '*.spec.ts',
  use: { viewport: { width: 1280, height: 900 } },
});
