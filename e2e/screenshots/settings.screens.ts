import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { fillFields, pressButton, selectOption } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';

const SUBSCREENS = {
  profile: /^BSc/,
  export: 'Export',
  privacy: 'Privacy',
  deletion: 'Delete my account and data'
};

test('settings', async ({ page, context, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  for (const [name, buttonName] of Object.entries(SUBSCREENS)) {
    await pressButton(page, buttonName);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }

  await context.setOffline(true);
  await selectOption(page, '12 h');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Stay signed in');
  await captureScreen(page, 'settings-offline');
  await pressButton(page, SUBSCREENS.deletion);
  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await captureScreen(page, 'settings-deletion-offline');
});
