import { defineConfig } from '@playwright/test';
import { sync as findOnPath } from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = CHROMIUM_COMMANDS.map((command) => findOnPath(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Africa/Kampala',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() }
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.bench.ts',
      timeout: 900_000,
      workers: 1
    }
  ]
});
