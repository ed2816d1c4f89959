import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The defaults differ from those of `npm run dev`, so that both can run at once.
const { PORT = '3100', PREVIEW_PORT = '5273', PATH = '', CHROMIUM_PATH } = process.env;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.flatMap(command =>
    PATH.split(path.delimiter).map(directory => path.join(directory, command)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export const BASE_CONFIG = {
  outputDir: path.join(ROOT_DIRECTORY, 'build/playwright'),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? findChromium(),
      // A phone has no same-origin policy, and each test server has its own port.
      args: ['--disable-web-security'],
    },
  },
  webServer: {
    command: 'npm run dev:memory',
    cwd: ROOT_DIRECTORY,
    env: { PORT, PREVIEW_PORT },
    url: `http://127.0.0.1:${PREVIEW_PORT}/api/health`,
    reuseExistingServer: true,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    timeout: 180_000,
  },
} satisfies PlaywrightTestConfig;
