import { expect } from '@playwright/test';
import { buildClass, buildRecords } from '../test/factories';
import { findText, openTab, pressButton } from './actions';
import { test } from './fixtures';

const REPLY = /CSC1100.*08:00.*LLT2/;

test.beforeEach(async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(buildRecords({ classEntry: [buildClass()] })));
  await openTab(page, 'Assistant');
  await pressButton(page, 'Next class?');
});

test('acceptance 10: on Monday at 07:30 the next class is CSC1100 at 08:00 in LLT2', async ({
  page
}) => {
  await expect(findText(page, REPLY)).toBeVisible();
});

test('acceptance 11: the chat is empty after the app is reopened', async ({ page }) => {
  await expect(findText(page, REPLY)).toBeVisible();

  await page.goto('/');
  await openTab(page, 'Assistant');

  await expect(findText(page, /^I answer from your own timetable/)).toBeVisible();
  await expect(findText(page, REPLY)).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Next class?');
});
