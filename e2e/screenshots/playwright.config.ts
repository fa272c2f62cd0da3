import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig(testConfig, { testMatch: '*.screens.ts', timeout: 900_000 });
