import { expect } from '@playwright/test';
import { buildClass, buildRecords } from '../test/factories';
import { fillFields, findText, pressButton, requestSignInCode } from './actions';
import { createEmail, test } from './fixtures';

test('acceptance 1: a new account sees Profile setup, then "No classes today"', async ({
  page,
  server
}) => {
  const email = createEmail();
  await requestSignInCode(page, email);

  await fillFields(page, { '6-digit code': await server.readCode(email) });
  await expect(findText(page, 'Set up your studies')).toBeVisible();
  await fillFields(page, { Institution: 'Makerere University', Programme: 'BSc Computer Science' });
  await pressButton(page, 'Save and continue');

  await expect(findText(page, 'No classes today')).toBeVisible();
});

test('deleting the account clears a second device', async ({
  page,
  secondPage,
  createAccount,
  openApp
}) => {
  const account = await createAccount(buildRecords({ classEntry: [buildClass()] }));
  await openApp(account);
  await openApp(account, { page: secondPage });

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete my account and data');
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(page, 'Delete everything');

  await expect(findText(secondPage, 'Your account has been deleted.')).toBeVisible();
  expect(await secondPage.evaluate(() => Object.keys(localStorage))).toEqual(['v1/onboarded']);
});
