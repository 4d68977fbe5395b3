import { expect } from '@playwright/test';
import { fillFields, findText, pressButton, requestSignInCode } from '../actions';
import { createEmail, test } from '../fixtures';
import { captureScreen } from './capture';

test('onboarding and email', async ({ page, context }) => {
  await page.goto('/');
  await expect(findText(page, 'Skip')).toBeVisible();
  for (const cardNumber of [1, 2, 3]) {
    await captureScreen(page, `onboarding-${cardNumber}`);
    await pressButton(page, 'Next');
  }
  await captureScreen(page, 'onboarding-notifications');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'sign-in-email');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-email-invalid');
  await context.setOffline(true);
  await fillFields(page, { Email: 'student@example.com' });
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-email-offline');
});

test('code, first sync and profile setup', async ({ page, context, server }) => {
  const email = createEmail();
  await requestSignInCode(page, email);
  const code = await server.readCode(email);
  await fillFields(page, { '6-digit code': '4829' });
  await captureScreen(page, 'sign-in-code');
  await fillFields(page, { '6-digit code': code === '000000' ? '000001' : '000000' });
  await captureScreen(page, 'sign-in-code-wrong');

  await page.route('**/sync?*', () => undefined);
  await fillFields(page, { '6-digit code': code });
  await captureScreen(page, 'sign-in-first-sync');
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-first-sync-offline');
  await page.unrouteAll();
  await context.setOffline(false);

  await expect(findText(page, 'Set up your studies')).toBeVisible();
  await captureScreen(page, 'sign-in-profile');
  await pressButton(page, 'Save and continue');
  await captureScreen(page, 'sign-in-profile-invalid');
});

test('recovery', async ({ browser, server }) => {
  // A page of its own, because React logs the caught error.
  const page = await browser.newPage();
  await page.addInitScript(() => localStorage.setItem('v1/identity', '{'));
  await page.goto(server.url);
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');
  await page.close();
});
