import path from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
} from './support/settings';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';
const env = { API_PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT), DATABASE_URL };

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'output/e2e'),
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: 'poetry run python -m dev prepare --reset && poetry run python -m dev serve',
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      url: `${API_URL}/health`,
      env,
      timeout: 180_000,
    },
    {
      command: `npx vite build ${VITE_CONFIG} --logLevel error && npx vite preview ${VITE_CONFIG}`,
      cwd: ROOT_DIRECTORY,
      url: PREVIEW_URL,
      env,
      timeout: 180_000,
    },
  ],
});
