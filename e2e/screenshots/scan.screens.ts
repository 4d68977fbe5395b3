import { expect } from '@playwright/test';
import { buildClass, buildRecords } from '../../test/factories';
import { choosePhoto, findText, openTab, pressButton } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';

test('scan, crop and review', async ({ page, createAccount, openApp, timetablePhoto }) => {
  const [duplicate, overlapped] = timetablePhoto.entries;
  const classEntry = [buildClass(duplicate), buildClass({ ...overlapped, courseCode: 'ECO1101' })];
  await openApp(await createAccount(buildRecords({ classEntry })));
  await openTab(page, 'Timetable');
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scan');
  await choosePhoto(page, timetablePhoto.filePath);
  await expect(findText(page, 'Read timetable')).toBeVisible();
  await captureScreen(page, 'scan-crop');
  await pressButton(page, 'Rotate');
  await captureScreen(page, 'scan-crop-rotated');
  await pressButton(page, 'Read timetable');
  await pressButton(page, 'Select all');
  await captureScreen(page, 'scan-review');
  await pressButton(page, /^Edit /);
  await captureScreen(page, 'scan-row-editor');
});

test('scan failures', async ({ page, context, createAccount, openApp, timetablePhoto }) => {
  await openApp(await createAccount(buildRecords()), { query: '?permissions=denied' });
  await pressButton(page, 'Scan a timetable');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'scan-permission-denied');
  await page.route('**/scan', () => undefined);
  await choosePhoto(page, timetablePhoto.filePath);
  await pressButton(page, 'Read timetable');
  await captureScreen(page, 'scan-reading');
  await pressButton(page, 'Cancel');
  await page.route('**/scan', (route) => route.abort());
  await pressButton(page, 'Read timetable');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'scan-failed');
  await context.setOffline(true);
  await captureScreen(page, 'scan-offline');
});
