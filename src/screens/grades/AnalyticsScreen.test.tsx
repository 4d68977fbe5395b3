import { screen } from '@testing-library/react-native';
import { buildGradeHistory, buildResult } from '../../../test/factories';
import { SAMPLE_RECORDS } from '../../../test/sampleStudent';
import { openTab, pressButton, selectOption, setLayoutSize } from '../../../test/screens/actions';
import { launchApp } from '../../../test/screens/launchApp';

async function openAnalytics(records) {
  await launchApp(records);
  await openTab('Grades');
  await pressButton('Analytics');
  for (const chart of screen.queryAllByRole('img')) await setLayoutSize(chart, 320, 160);
}

test('offers to add a result when there is none', async () => {
  await openAnalytics();

  expect(screen.getByRole('button', { name: 'Add course result' })).toBeVisible();
});

test.each([1, 2, 12])('draws one point for each of %d semesters', async (semesterCount) => {
  await openAnalytics(buildGradeHistory(semesterCount, [20, 85]));

  expect(screen.getAllByTestId('gpa-point')).toHaveLength(semesterCount);
});

test('marks only the labelled semesters when the points would overlap', async () => {
  await openAnalytics(buildGradeHistory(40, [20, 85]));

  expect(screen.getAllByTestId('gpa-point')).toHaveLength(8);
});

test('the weakest course is not an attempt that a retake replaced', async () => {
  await openAnalytics(SAMPLE_RECORDS);

  expect(screen.getByText('Discrete Mathematics')).toBeVisible();
});

test('the planner gives the best possible CGPA for a target out of reach', async () => {
  await openAnalytics(SAMPLE_RECORDS);

  await pressButton('Plan a target');

  expect(screen.getByText('5.10')).toBeVisible();
  expect(screen.getByText(/best possible CGPA is 4\.37/)).toBeVisible();
});

test('the planner gives the GPA and grade for a chosen degree class', async () => {
  await openAnalytics(SAMPLE_RECORDS);
  await pressButton('Plan a target');

  await selectOption(/^Second Upper/);

  expect(screen.getByText('2.04')).toBeVisible();
  expect(screen.getByText(/^Get D\+ or better/)).toBeVisible();
});

test('another grade scale changes the CGPA', async () => {
  await openAnalytics({
    courseResult: [
      buildResult({ mark: 82 }),
      buildResult({ courseCode: 'MTH1101', mark: 47, creditUnits: 3 })
    ]
  });

  await pressButton('Grading rules');
  await selectOption(/^Fail below 50/);
  await pressButton('Back');

  expect(screen.getByLabelText('CGPA 2.86')).toBeVisible();
});
