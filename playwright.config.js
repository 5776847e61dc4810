const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PORT = 8090;
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

// The tests and the README's screenshots both run on the simulator's static export.
module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 412, height: 892 },
    colorScheme: 'dark',
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'tests', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
