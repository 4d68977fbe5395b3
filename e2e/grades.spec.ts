import { expect, type Page } from '@playwright/test';
import { buildGradeHistory, buildRecords } from '../test/factories';
import { fillFields, findControl, findText, openTab, pressButton } from './actions';
import { test } from './fixtures';

async function addResult(page: Page, courseCode: string, mark: string, creditUnits: string) {
  await openTab(page, 'Grades');
  await pressButton(page, 'Add course result');
  await fillFields(page, {
    'Course code': courseCode,
    'Mark (0–100)': mark,
    'Credit units': creditUnits
  });
  await pressButton(page, 'Save');
}

test('acceptance 4: marks of 82 and 63 are an A and a C, with a GPA of 4.14', async ({
  page,
  createAccount,
  openApp
}) => {
  await openApp(await createAccount(buildRecords()));

  await addResult(page, 'CSC1100', '82', '4');
  await addResult(page, 'MTH1101', '63', '3');

  await expect(findControl(page, 'button', /^A CSC1100/)).toBeVisible();
  await expect(findControl(page, 'button', /^C MTH1101/)).toBeVisible();
  await expect(page.getByLabel('Semester GPA 4.14')).toContainText('4.14');
});

test('acceptance 5: a mark of 79.5 shows A 5.0', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(buildRecords()));
  await openTab(page, 'Grades');
  await pressButton(page, 'Add course result');

  await fillFields(page, { 'Mark (0–100)': '79.5' });

  await expect(findText(page, 'A')).toBeVisible();
  await expect(findText(page, '5.0 points')).toBeVisible();
});

test('acceptance 6: Analytics has a point per semester and the pooled CGPA', async ({
  page,
  createAccount,
  openApp
}) => {
  await openApp(await createAccount(buildGradeHistory(2, [82, 63])));
  await addResult(page, 'MTH1101', '55', '3');

  await pressButton(page, 'Analytics');

  await expect(page.getByTestId('gpa-point')).toHaveCount(2);
  // (5 x 4 + 3 x 4 + 2.5 x 3) / 11. The mean of the two GPAs would be 3.89.
  await expect(page.getByLabel('CGPA 3.59', { exact: true })).toContainText('3.59');
});

test('a result added offline reaches the server', async ({
  page,
  context,
  createAccount,
  openApp,
  listServerRecords
}) => {
  const account = await createAccount(buildRecords());
  await openApp(account);
  await context.setOffline(true);
  await addResult(page, 'csc 1100', '79,5', '3,5');

  await context.setOffline(false);

  await expect
    .poll(() => listServerRecords(account, 'courseResult'))
    .toMatchObject([{ courseCode: 'CSC1100', mark: 79.5, creditUnits: 3.5 }]);
});
