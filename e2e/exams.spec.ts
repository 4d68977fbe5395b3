import { expect } from '@playwright/test';
import { buildRecords } from '../test/factories';
import { fillFields, findText, openTab, pressButton, selectOption } from './actions';
import { test } from './fixtures';

for (const kind of ['Exam', 'Deadline']) {
  test(`a new ${kind.toLowerCase()} shows on a second device's Today`, async ({
    page,
    secondPage,
    createAccount,
    openApp
  }) => {
    const account = await createAccount(buildRecords());
    await openApp(account);
    await openApp(account, { page: secondPage });

    await openTab(page, 'Exams');
    await pressButton(page, 'Add exam');
    await selectOption(page, kind);
    await fillFields(page, { Course: 'CSC1100', Title: 'Coursework 1', Notes: 'Line 1\nLine 2' });
    await pressButton(page, 'Save');

    await expect(findText(secondPage, 'Coursework 1')).toBeVisible();
  });
}
