import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { fillFields, openTab, pressButton, selectOption } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';
import { LONGEST_RECORDS } from './longestRecords';

test('day view and class editor', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await openTab(page, 'Timetable');
  await selectOption(page, 'Day');
  await captureScreen(page, 'timetable-day');
  await pressButton(page, /^CSC2201/);
  await fillFields(page, { Starts: '10:00', Ends: '09:00' });
  await pressButton(page, 'Save');
  await captureScreen(page, 'class-editor-invalid');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'class-editor-delete');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await captureScreen(page, 'class-editor-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Add class');
  await captureScreen(page, 'class-editor-new');
  await selectOption(page, 'Work');
  await fillFields(page, { Title: 'Evening shift', Starts: '18:00', Ends: '01:00' });
  await pressButton(page, /^Repeats/);
  await captureScreen(page, 'class-editor-repeats');
  await selectOption(page, 'Every two weeks');
  await captureScreen(page, 'class-editor-shift');
});

test('day view and class editor, longest text', async ({ page, createAccount, openApp }) => {
  await openApp(await createAccount(LONGEST_RECORDS));
  await openTab(page, 'Timetable');
  await pressButton(page, 'Next week');
  await captureScreen(page, 'timetable-break');
  await pressButton(page, 'Previous week');
  await selectOption(page, 'Day');
  await captureScreen(page, 'timetable-day-longest');
  await pressButton(page, /^WWMM/);
  await captureScreen(page, 'class-editor-longest');
});
