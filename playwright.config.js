const { defineConfig } = require('@playwright/test');
const which = require('which');

// Not the usual ports, so that the tests can run beside `npm run dev`.
const PHONE_PORT = '18081';
const PREVIEW_PORT = '18082';
const baseURL = `http://localhost:${PREVIEW_PORT}`;

module.exports = defineConfig({
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'dev', testMatch: 'screenshots.js' },
    { name: 'bench', testDir: 'dev/bench', testMatch: '*.browser.js' },
  ],
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first page of a cold run waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 3,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run dev -- --localhost',
    url: baseURL,
    env: { PHONE_PORT, PREVIEW_PORT },
    timeout: 240_000,
  },
});
