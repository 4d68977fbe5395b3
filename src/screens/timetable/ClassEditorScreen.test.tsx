import { fireEvent, screen } from '@testing-library/react-native';
import { buildClass } from '../../../test/factories';
import {
  fillFields,
  openTab,
  performAction,
  pickValue,
  pressButton,
  selectOption
} from '../../../test/screens/actions';
import { launchApp, listServerRecords } from '../../../test/screens/launchApp';

async function openEditor(buttonName, classEntry = []) {
  const app = await launchApp({ classEntry });
  await openTab('Timetable');
  await pressButton(buttonName);
  return app;
}

describe('a new entry', () => {
  test('a known code fills in its name, lecturer and colour', async () => {
    await openEditor('Add class', [buildClass({ color: '#E0479E' })]);

    await fillFields({ 'Course code': 'csc 1100' });

    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Computer Literacy');
    expect(screen.getByLabelText('Lecturer')).toHaveDisplayValue('Dr. Namara');
    expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
  });

  test('typing past a known code withdraws its details', async () => {
    await openEditor('Add class', [buildClass()]);

    await fillFields({ 'Course code': 'CSC1100' });
    await fillFields({ 'Course code': 'CSC11001' });

    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('');
  });

  test('a known code keeps what the student has typed', async () => {
    await openEditor('Add class', [buildClass()]);

    await fillFields({ Lecturer: 'Ms. Auma', 'Course code': 'CSC1100' });

    expect(screen.getByLabelText('Lecturer')).toHaveDisplayValue('Ms. Auma');
  });

  test('correcting the start time clears the error on the end time', async () => {
    await openEditor('Add class');
    await pickValue('Starts', '11:00');
    await pressButton('Save');
    expect(screen.getByText('The end time must be after the start time.')).toBeVisible();

    await pickValue('Starts', '09:00');

    expect(screen.queryByText('The end time must be after the start time.')).toBeNull();
  });

  test('a double tap saves once', async () => {
    const { server } = await openEditor('Add class');
    await fillFields({ 'Course code': 'CSC1100' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await performAction(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

    expect(listServerRecords(server, 'classEntry')).toHaveLength(1);
  });

  test('a storage failure is shown and the form is kept', async () => {
    const { phone } = await openEditor('Add class');
    await fillFields({ 'Course code': 'CSC1100' });
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Course code')).toHaveDisplayValue('CSC1100');
  });

  test('leaving an edited form asks first', async () => {
    await openEditor('Add class');
    await fillFields({ Room: 'LLT2' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Room')).toHaveDisplayValue('LLT2');
  });

  test('the timetable moves to the week of a saved make-up class', async () => {
    await openEditor('Add class');
    await fillFields({ 'Course code': 'CSC1100' });
    await pressButton(/^Repeats/);
    await selectOption('Once');
    await pickValue('Date', '2027-04-10');

    await pressButton('Save');

    expect(screen.getByLabelText('CSC1100, Saturday 10 April, 08:00 – 10:00')).toBeVisible();
  });

  test('an overnight shift shows on both days', async () => {
    await openEditor('Add class');
    await selectOption('Work');
    await fillFields({ Title: 'Bar' });
    await selectOption('Friday');
    await pickValue('Starts', '18:00');
    await pickValue('Ends', '01:00');

    await pressButton('Save');

    expect(screen.getAllByLabelText(/^Work, Bar, (Friday 19|Saturday 20) March/)).toHaveLength(2);
  });
});

describe('a saved class', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await openEditor(/^CSC1100/, [buildClass()]));
  });

  test('Duplicate copies it to another day', async () => {
    await pressButton('Duplicate');
    await selectOption('Thursday');

    expect(
      listServerRecords(server, 'classEntry')
        .map(({ weekday }) => weekday)
        .sort()
    ).toEqual([1, 4]);
  });

  test('a cancelled occurrence is struck through', async () => {
    await pressButton('Cancel on Mon 15 Mar');

    expect(screen.getByText('CSC 1100')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('a cancelled occurrence can be restored', async () => {
    await pressButton('Cancel on Mon 15 Mar');

    await pressButton(/^CSC1100/);
    await pressButton('Restore on Mon 15 Mar');

    expect(listServerRecords(server, 'classEntry')).toMatchObject([{ excludedDates: [] }]);
  });

  test('it is deleted only after confirmation', async () => {
    await pressButton('Delete');
    expect(listServerRecords(server, 'classEntry')).toHaveLength(1);

    await pressButton('Delete class');

    expect(listServerRecords(server, 'classEntry')).toEqual([]);
  });
});
