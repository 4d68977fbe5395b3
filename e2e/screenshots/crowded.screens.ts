import { expect, type Locator, type Page } from '@playwright/test';
import { fromMinutes } from '../../src/domain/dates';
import { buildClass, buildDeadline, buildRecords, buildResult } from '../../test/factories';
import { findControl, findText, openTab } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';

const COURSE_CODES = Array.from({ length: 30 }, (_, index) => `CSC${1100 + index}`);

const CROWDED_RECORDS = buildRecords({
  classEntry: COURSE_CODES.map((courseCode, index) => {
    const startMinute = (8 + (index % 10)) * 60;
    const times = { start: fromMinutes(startMinute), end: fromMinutes(startMinute + 120) };
    return buildClass({ courseCode, weekday: 1, ...times });
  }),
  courseResult: COURSE_CODES.map((courseCode) => buildResult({ courseCode })),
  deadline: [buildDeadline({ title: 'Essay' })]
});

/** A virtualised list renders `target` only when the scroll position is near it. */
async function scrollUntilVisible(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

test('tabs, crowded', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(CROWDED_RECORDS));
  // Captured at the top, because a change of text size invalidates a scrolled list's row offsets.
  await captureScreen(page, 'today-crowded');
  await scrollUntilVisible(page, findText(page, 'Essay'));
  await openTab(page, 'Timetable');
  await captureScreen(page, 'timetable-crowded');
  await openTab(page, 'Grades');
  await scrollUntilVisible(page, findControl(page, 'button', /CSC1129/));
  await captureScreen(page, 'grades-crowded');
});
