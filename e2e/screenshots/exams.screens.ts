import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { openTab, pressButton, selectOption } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';

test('exam editor', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await openTab(page, 'Exams');
  await pressButton(page, /Numerical Analysis test/);
  await captureScreen(page, 'exam-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add exam');
  await selectOption(page, 'Deadline');
  await pressButton(page, 'Save');
  await captureScreen(page, 'exam-editor-deadline-invalid');
});

test('past exams, permission denied', async ({ page, createAccount, openApp }) => {
  const now = new Date('2027-05-11T09:00+03:00');
  await openApp(await createAccount(SAMPLE_RECORDS), { now, query: '?permissions=denied' });
  await openTab(page, 'Exams');
  await captureScreen(page, 'exams-permission-denied');
  await selectOption(page, 'Past');
  await captureScreen(page, 'exams-past');
});
