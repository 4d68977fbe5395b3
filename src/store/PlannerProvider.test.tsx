import { screen } from '@testing-library/react-native';
import { buildClass, buildDeadline, buildResult } from '../../test/factories';
import {
  fillFields,
  openTab,
  pressButton,
  pressControl,
  waitForFreeze
} from '../../test/screens/actions';
import { launchApp } from '../../test/screens/launchApp';
import * as occurrenceText from '../components/timetable/describeOccurrence';
import * as transcript from '../domain/transcript';

async function fillNewClass() {
  await openTab('Timetable');
  await pressButton('Add class');
  await fillFields({ 'Course code': 'MTH1101' });
}

test('saving a class does not rebuild the transcript', async () => {
  await launchApp({ courseResult: [buildResult()] });
  await openTab('Grades');
  await fillNewClass();
  const buildTranscript = jest.spyOn(transcript, 'buildTranscript');

  await pressButton('Save');

  expect(buildTranscript).not.toHaveBeenCalled();
});

test('saving a class renders no block of another class', async () => {
  await launchApp({ classEntry: [buildClass({ weekday: 1, start: '14:00', end: '16:00' })] });
  await fillNewClass();
  const buildLabel = jest.spyOn(occurrenceText, 'buildOccurrenceLabel');

  await pressButton('Save');

  const renderedCodes = new Set(buildLabel.mock.calls.map(([, text]) => text.code));
  expect([...renderedCodes]).toEqual(['MTH1101']);
});

test('a frozen tab shows a change when it opens again', async () => {
  await launchApp({ deadline: [buildDeadline({ title: 'Essay' })] });
  await openTab('Exams');
  await openTab('Today');
  await waitForFreeze();
  await pressControl('checkbox', 'Essay is done');

  await openTab('Exams');

  expect(screen.getByText('Nothing ahead')).toBeVisible();
});
