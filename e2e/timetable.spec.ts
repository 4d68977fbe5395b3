import { expect, type Page } from '@playwright/test';
import { buildClass, buildRecords } from '../test/factories';
import {
  dragPointer,
  fillFields,
  findControl,
  findText,
  openTab,
  pressButton,
  selectOption
} from './actions';
import { test } from './fixtures';

const CLASS_BLOCK = 'CSC1100, Monday 15 March, 08:00 – 10:00, LLT2';

async function addClass(page: Page, times = { Starts: '08:00', Ends: '10:00' }) {
  await openTab(page, 'Timetable');
  await pressButton(page, 'Add class');
  await fillFields(page, { 'Course code': 'CSC1100', Room: 'LLT2', ...times });
  await selectOption(page, 'Monday');
  await selectOption(page, 'Teal');
  await pressButton(page, 'Save');
}

test('acceptance 2: a new class appears in the Monday column in its colour', async ({
  page,
  createAccount,
  openApp
}) => {
  await openApp(await createAccount(buildRecords()));

  await addClass(page);

  const block = findControl(page, 'button', CLASS_BLOCK);
  await expect(block).toHaveCSS('border-top-color', 'rgb(18, 165, 148)');
  const blockBox = await block.boundingBox();
  const mondayBox = await findControl(page, 'button', 'Monday 15 March').boundingBox();
  expect(blockBox.x).toBeGreaterThanOrEqual(mondayBox.x);
  expect(blockBox.x + blockBox.width).toBeLessThanOrEqual(mondayBox.x + mondayBox.width);
});

test('acceptance 3: a class that ends before it starts is not saved', async ({
  page,
  createAccount,
  openApp,
  listServerRecords
}) => {
  const account = await createAccount(buildRecords());
  await openApp(account);

  await addClass(page, { Ends: '09:00', Starts: '10:00' });

  await expect(findText(page, 'The end time must be after the start time.')).toBeVisible();
  await page.goto('/');
  await expect(findText(page, 'No classes today')).toBeVisible();
  expect(await listServerRecords(account, 'classEntry')).toEqual([]);
});

test('acceptance 9: a class added offline reaches a second device within 10 s', async ({
  page,
  context,
  secondPage,
  createAccount,
  openApp
}) => {
  const account = await createAccount(buildRecords());
  await openApp(account);
  await openApp(account, { page: secondPage });
  await context.setOffline(true);
  await addClass(page);
  await expect(findText(page, 'Offline · 1 change pending')).toBeVisible();

  await context.setOffline(false);

  await expect(findControl(secondPage, 'button', CLASS_BLOCK)).toBeVisible({ timeout: 10_000 });
  await expect(findText(page, /pending/)).toBeHidden();
});

test('a cancellation and a fortnightly overnight shift made offline reach the server', async ({
  page,
  context,
  createAccount,
  openApp,
  listServerRecords
}) => {
  const account = await createAccount(buildRecords({ classEntry: [buildClass()] }));
  await openApp(account);
  await context.setOffline(true);
  await pressButton(page, /^CSC1100/);
  await pressButton(page, 'Cancel on Mon 15 Mar');
  await pressButton(page, 'Add class');
  await selectOption(page, 'Work');
  await fillFields(page, {
    Title: 'Bar',
    Starts: '18:00',
    Ends: '01:00',
    'Last date': '2027-04-30'
  });
  await pressButton(page, /^Repeats/);
  await selectOption(page, 'Every two weeks');
  await pressButton(page, 'Save');

  await context.setOffline(false);

  await expect
    .poll(() => listServerRecords(account, 'personalEvent'))
    .toMatchObject([{ end: '01:00', recurrence: 'biweekly', recurrenceEndDate: '2027-04-30' }]);
  expect(await listServerRecords(account, 'classEntry')).toMatchObject([
    { excludedDates: ['2027-03-15'] }
  ]);
});

test('a break added offline reaches a second device', async ({
  page,
  context,
  secondPage,
  createAccount,
  openApp
}) => {
  const account = await createAccount(buildRecords({ classEntry: [buildClass()] }));
  await openApp(account);
  await openApp(account, { page: secondPage });
  await context.setOffline(true);
  await openTab(page, 'Grades');
  for (const name of ['Semesters', /^Year 2/, 'Add break']) await pressButton(page, name);
  await fillFields(page, { 'Break name': 'Holiday' });
  await pressButton(page, 'Save');

  await context.setOffline(false);

  await expect(findText(secondPage, 'Holiday (15 Mar): classes are off.')).toBeVisible();
});

test('a swipe over the grid changes the week without opening the editor', async ({
  page,
  createAccount,
  openApp
}) => {
  await openApp(await createAccount(buildRecords({ classEntry: [buildClass()] })));
  await openTab(page, 'Timetable');

  await dragPointer(page, [320, 450], [120, 450]);

  await expect(findText(page, '22 – 28 Mar')).toBeVisible();
});

test('the first error scrolls into view', async ({ page, createAccount, openApp }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(await createAccount(buildRecords()));
  await pressButton(page, 'Add class');
  await selectOption(page, 'Slate');

  await pressButton(page, 'Save');

  await expect(findText(page, 'Enter the course code.')).toBeInViewport();
});
