import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = Number(process.env.DEV_SERVER_PORT ?? 8099);

export const BUILD_DIRECTORY = path.join(__dirname, '../.build');

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory: string) => path.join(directory, command)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${CHROMIUM_COMMANDS.join(', ')}, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

/** Runs Playwright against `npm run dev`, in the Chromium that is installed. */
export const DEV_SERVER_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  reporter: 'list',
  outputDir: path.join(BUILD_DIRECTORY, 'playwright'),
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: path.join(__dirname, '..'),
    port: PORT,
    env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: process.env.DEV_SERVER_PORT !== undefined,
    timeout: 180_000,
  },
};
