import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Entity, Records } from '../src/domain/records';
import { createApiClient } from '../src/lib/api/client';
import type { ScannedEntry, SignInResponse } from '../src/lib/api/types';
import {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  startApiProcess,
  type ApiProcess
} from '../test/apiProcess';
import { buildAccountWrites } from '../test/factories';
import { SAMPLE_NOW } from '../test/sampleStudent';

const PREVIEW_DIRECTORY = path.join(__dirname, '../dev/dist');
const MAX_BATCH_SIZE = 200;
// Chromium itself logs each failed request, which the offline and error cases cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

type TestAccount = SignInResponse & { email: string };

type Fixtures = {
  createAccount: (records: Records) => Promise<TestAccount>;
  /** Opens the app on Today, signed in to `account`, in the test's page. A null `now` is real time. */
  openApp: (
    account: TestAccount,
    options?: { page?: Page; now?: Date | null; query?: string }
  ) => Promise<void>;
  /** A generated photo of a printed timetable, with the classes that it shows. */
  timetablePhoto: { filePath: string; entries: ScannedEntry[] };
  /** A page in a browser context of its own, as on a second phone. */
  secondPage: Page;
  listServerRecords: (account: TestAccount, entity: Entity) => Promise<object[]>;
  consoleCheck: void;
};

export const test = baseTest.extend<Fixtures, { server: ApiProcess }>({
  server: [
    async ({}, provide) => {
      const server = await startApiProcess(['--static', PREVIEW_DIRECTORY]);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 }
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  createAccount: ({ server }, provide) =>
    provide(async (records) => {
      const api = createApiClient(server.url);
      const email = createEmail();
      await api.requestCode(email);
      const session = await api.verifyCode(email, await server.readCode(email));
      const writes = buildAccountWrites(records, session.userId);
      while (writes.length > 0) {
        const results = await api.pushWrites(writes.splice(0, MAX_BATCH_SIZE), session);
        expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
      }
      return { ...session, email };
    }),

  openApp: ({ page: defaultPage, server }, provide) =>
    provide(async (account, { page = defaultPage, now = SAMPLE_NOW, query = '' } = {}) => {
      if (now) await page.clock.setFixedTime(now);
      await page.goto(`${server.url}/health`);
      await page.evaluate(({ token, ...identity }) => {
        localStorage.setItem('v1/onboarded', 'true');
        localStorage.setItem('v1/identity', JSON.stringify(identity));
        localStorage.setItem('preview/token', token);
      }, account);
      await page.goto(`${server.url}/${query}`);
      await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    }),

  secondPage: async ({ browser }, provide) => {
    const page = await browser.newPage();
    await provide(page);
    await page.close();
  },

  listServerRecords: ({ server }, provide) =>
    provide(async (account, entity) => {
      const { changes } = await createApiClient(server.url).pullChanges(0, account);
      return changes.filter((change) => change.entity === entity).map(({ payload }) => payload);
    }),

  timetablePhoto: async ({}, provide, testInfo) => {
    const filePath = testInfo.outputPath('timetable.jpg');
    // A synchronous call would stop `fetch` from noticing that an idle connection was closed.
    const { stdout } = await promisify(execFile)(
      PYTHON_PATH,
      ['-m', 'tests.scan.generate_photo', filePath],
      { cwd: SERVER_DIRECTORY }
    );
    await provide({ filePath, entries: JSON.parse(stdout) });
  },

  consoleCheck: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) messages.push(message.text());
      });
      await provide();
      expect(messages, 'console errors and warnings').toEqual([]);
    },
    { auto: true }
  ]
});

export function createEmail(): string {
  return `student.${randomUUID().slice(0, 6)}@example.com`;
}
