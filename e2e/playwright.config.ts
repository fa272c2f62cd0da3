import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/node/chromium';

const PROJECT_DIRECTORY = join(__dirname, '..');
const DEFAULT_PORT = '5183';
export const port = process.env.PREVIEW_PORT ?? DEFAULT_PORT;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: join(PROJECT_DIRECTORY, 'test-results'),
  reporter: 'list',
  // The preview's server runs a second Chromium for printing, so one worker fills two cores.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(['--use-fake-device-for-media-stream']),
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: PROJECT_DIRECTORY,
    url: baseURL,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
  },
});
