import { buildGradeHistory, buildRecords } from '../../test/factories';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { fillFields, openTab, pressButton, selectOption } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';
import { LONGEST_RECORDS } from './longestRecords';

const ANALYTICS_ACCOUNTS = {
  filled: SAMPLE_RECORDS,
  empty: buildRecords(),
  'one-semester': LONGEST_RECORDS,
  'only-fails': buildGradeHistory(2, [20]),
  'twelve-semesters': buildGradeHistory(12, [62, 71, 85, 55, 77])
};

for (const [state, records] of Object.entries(ANALYTICS_ACCOUNTS)) {
  test(`analytics, ${state}`, async ({ page, createAccount, openApp }) => {
    await openApp(await createAccount(records));
    await openTab(page, 'Grades');
    await pressButton(page, 'Analytics');
    await captureScreen(page, `analytics-${state}`);
  });
}

test('target planner and grading rules', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await openTab(page, 'Grades');
  await pressButton(page, 'Analytics');
  await pressButton(page, 'Plan a target');
  await captureScreen(page, 'target-out-of-reach');
  await selectOption(page, /^Second Upper/);
  await captureScreen(page, 'target-reachable');
  await fillFields(page, { 'Target CGPA': '6' });
  await captureScreen(page, 'target-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Grading rules');
  await captureScreen(page, 'grading-rules');
});

test('results', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await openTab(page, 'Grades');
  await pressButton(page, /^Semester,/);
  await selectOption(page, 'Year 1, Semester 1');
  await captureScreen(page, 'grades-not-counted');
  await pressButton(page, /^Semester,/);
  await selectOption(page, 'Year 2, Semester 1');
  await captureScreen(page, 'grades-results');
  await pressButton(page, 'Add course result');
  await pressButton(page, 'Save');
  await captureScreen(page, 'result-editor-invalid');
  await fillFields(page, {
    'Course code': 'CSC1104',
    'Course name': 'Computer Organisation',
    'Mark (0–100)': '79.5'
  });
  await captureScreen(page, 'result-editor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'result-editor-retake');
});

test('semesters', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await openTab(page, 'Grades');
  await pressButton(page, 'Semesters');
  await captureScreen(page, 'semesters');
  await pressButton(page, /^Year 2, Semester 2/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'semester-editor-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add semester');
  await pressButton(page, 'Add break');
  await captureScreen(page, 'semester-editor');
});
