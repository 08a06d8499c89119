import { defineConfig } from '@playwright/test';
import { launchOptions } from './journeys/support/chromium.js';

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.journey.js',
  outputDir: '../.local/journeys',
  globalSetup: './journeys/support/exportWebApps.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
