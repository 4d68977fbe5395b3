import { screen } from '@testing-library/react-native';
import { SAMPLE_RECORDS } from '../../../test/sampleStudent';
import {
  fillFields,
  openTab,
  pressButton,
  selectOption,
  pressControl
} from '../../../test/screens/actions';
import { launchApp, listServerRecords } from '../../../test/screens/launchApp';

const MARK = 'Mark (0–100)';

let server;

beforeEach(async () => {
  ({ server } = await launchApp(SAMPLE_RECORDS));
  await openTab('Grades');
});

describe('a new result', () => {
  beforeEach(() => pressButton('Add course result'));

  test('the grade of 79,5 previews as it is typed', async () => {
    await fillFields({ [MARK]: '79,5' });

    expect(screen.getByText('5.0 points')).toBeVisible();
  });

  test('a timetable course is offered, and Save and add another clears the form', async () => {
    await pressButton('CSC2205');
    await fillFields({ [MARK]: '70' });
    await pressButton('Increase');

    await pressButton('Save and add another');

    expect(listServerRecords(server, 'courseResult').at(-1)).toMatchObject({
      courseName: 'Cloud Computing',
      mark: 70,
      creditUnits: 3.5
    });
    expect(screen.getByLabelText(MARK)).toHaveDisplayValue('');
  });

  test.each([
    ['Count the better mark only', true],
    ['Count both', false],
    ['Close', false]
  ])('answering the retake question with %s stores isRetake %s', async (answer, isRetake) => {
    await fillFields({ 'Course code': 'csc 1104', [MARK]: '75' });
    await pressButton('Save');

    await pressButton(answer);

    expect(listServerRecords(server, 'courseResult').at(-1)).toMatchObject({ mark: 75, isRetake });
  });
});

describe('an attempt that a retake replaced', () => {
  beforeEach(async () => {
    await pressButton(/^Semester,/);
    await selectOption('Year 1, Semester 1');
  });

  test('is shown as not passed and not counted', () => {
    expect(screen.getByRole('button', { name: /Calculus I/ })).toHaveTextContent(
      /Not passed.*Not counted in CGPA/
    );
  });

  test('counts again when its editor turns the retake off', async () => {
    await pressButton(/Calculus I/);

    await pressControl('switch', /^Retake/);
    await pressButton('Save');

    expect(screen.getByLabelText('Semester GPA 3.47, CGPA 4.00')).toBeVisible();
  });
});
