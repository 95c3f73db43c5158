import { defineConfig } from '@playwright/test';
import { BUILD_URL, CHROMIUM } from './dev/chromium';

export default defineConfig({
  outputDir: '.local/playwright',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './dev/serveBuild.ts',
  use: {
    baseURL: BUILD_URL,
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/tour' },
  ],
});
