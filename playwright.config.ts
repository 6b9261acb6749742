import { defineConfig } from '@playwright/test';
import { LOOPBACK_HOST } from './dev/stack/addresses';
import { getChromiumLaunchOptions } from './dev/stack/chromium';
import { buildBackendEnvironment, getCurrentPorts } from './dev/stack/environment';

// Fixtures run backend modules in the test process, against the emulators.
Object.assign(process.env, buildBackendEnvironment());

export default defineConfig({
  testDir: 'tests',
  testMatch: process.env.CAPTURE_SCREENSHOTS ? /\.(spec|capture)\.ts$/ : /\.spec\.ts$/,
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${getCurrentPorts().app}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Dubai',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
});
