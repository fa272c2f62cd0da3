import { defineConfig } from '@playwright/test';
import testConfig, { port } from '../playwright.config';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  ...testConfig,
  testMatch: '*.screens.ts',
  timeout: 900_000,
  webServer: {
    ...testConfig.webServer,
    // Each capture renders its screen six times, which is faster in the production build.
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${port}`,
  },
});
