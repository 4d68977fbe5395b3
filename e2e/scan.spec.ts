import { expect } from '@playwright/test';
import { buildRecords } from '../test/factories';
import { choosePhoto, findControl, findText, pressButton } from './actions';
import { test } from './fixtures';

test('acceptance 12: importing two ticked rows of a scan creates exactly two classes', async ({
  page,
  createAccount,
  openApp,
  listServerRecords,
  timetablePhoto
}) => {
  const account = await createAccount(buildRecords());
  const expected = timetablePhoto.entries
    .slice(0, 2)
    .map(({ courseCode, weekday, start, end }) => ({
      courseCode: courseCode.replace(' ', ''),
      weekday,
      start,
      end,
      source: 'scan'
    }));
  await openApp(account);
  await pressButton(page, 'Scan a timetable');
  await choosePhoto(page, timetablePhoto.filePath);
  await pressButton(page, 'Read timetable');

  const rows = findControl(page, 'checkbox', /\d\d:\d\d/);
  await rows.nth(0).click({ timeout: 60_000 });
  await rows.nth(1).click();
  await pressButton(page, 'Import 2 classes');

  await expect.poll(() => listServerRecords(account, 'classEntry')).toMatchObject(expected);
  await pressButton(page, new RegExp(`^${expected[0].courseCode}`));
  await expect(findText(page, 'Imported from a scan')).toBeVisible();
});
