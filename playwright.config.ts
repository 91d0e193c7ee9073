import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { getDatabaseUrl } from './dev/server/databaseAdmin';

const API_PORT = 3190;
const APP_PORT = 8190;

export default defineConfig({
  testDir: 'tests/e2e',
  workers: '75%',
  // The flows share one server, so those that advance its clock run alone, after the others.
  projects: [
    { name: 'real time', grepInvert: /@advancesClock/, fullyParallel: true },
    { name: 'advanced clock', grep: /@advancesClock/, workers: 1, dependencies: ['real time'] },
  ],
  // With an empty cache, the first flow also waits for the bundle.
  timeout: 360_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim(),
    },
  },
  webServer: [
    {
      command: 'npm run dev:reset && npm run dev:server',
      env: { PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl('dutyline_e2e') },
      url: `http://localhost:${API_PORT}/health`,
      timeout: 180_000,
    },
    {
      command: `npx expo start --localhost --no-dev --port ${APP_PORT}`,
      cwd: 'dev',
      env: {
        EXPO_PUBLIC_API_PORT: String(API_PORT),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        CI: '1',
      },
      url: `http://localhost:${APP_PORT}`,
      timeout: 180_000,
    },
  ],
});
