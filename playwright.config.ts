import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

// Not the ports of `npm run dev`, so that both can run at once.
const { APP_PORT = '5273', PORT = '3273' } = process.env;
const baseURL = `http://127.0.0.1:${APP_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: 'npm run preview',
    // Proxied to the shipping server, so it answers once both are up.
    url: `${baseURL}/health`,
    env: { APP_PORT, PORT },
    timeout: 240_000,
  },
});
