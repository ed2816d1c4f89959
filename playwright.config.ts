import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from './dev/testing/browser/baseConfig';

export default defineConfig({ ...BASE_CONFIG, testDir: '__tests__/e2e' });
