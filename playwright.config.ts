import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  COLOR_SCHEME,
  findChromium,
  SERVER_ENVIRONMENT,
  VIEWPORT,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: './mobile/tsconfig.json',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: VIEWPORT,
    colorScheme: COLOR_SCHEME,
    // English with a 24-hour clock, in a region whose default units are metric.
    locale: 'en-ZA',
    timezoneId: 'America/New_York',
    geolocation: { latitude: 32.7712, longitude: -79.8946 },
    permissions: ['camera', 'geolocation'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      name: 'API',
      command: '.venv/bin/python -m dev',
      cwd: 'server',
      port: Number(API_PORT),
      env: { ...SERVER_ENVIRONMENT, API_PORT },
      stderr: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
      timeout: 300_000,
    },
    {
      name: 'App',
      command: `npx expo start --port ${APP_PORT}`,
      cwd: 'mobile',
      port: Number(APP_PORT),
      env: {
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_ENTRY: 'dev',
        EXPO_PUBLIC_API_URL: API_URL,
      },
      timeout: 300_000,
    },
  ],
});
