import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../testing/browser/baseConfig';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...BASE_CONFIG,
  webServer: { ...BASE_CONFIG.webServer, command: 'npm run dev:memory -- --bundled' },
  workers: '50%',
  testMatch: '*.screenshots.ts',
  projects: VIEWPORTS.flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
