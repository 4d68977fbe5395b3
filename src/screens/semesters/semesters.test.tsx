import { screen } from '@testing-library/react-native';
import { SAMPLE_RECORDS } from '../../../test/sampleStudent';
import {
  fillFields,
  openTab,
  pickValue,
  pressButton,
  pressControl
} from '../../../test/screens/actions';
import { launchApp, listServerRecords } from '../../../test/screens/launchApp';

async function openEditor(buttonName, records) {
  const app = await launchApp(records);
  await openTab('Grades');
  await pressButton('Semesters');
  await pressButton(buttonName);
  return app;
}

test('a new semester is proposed, and can become the current one', async () => {
  const { server } = await openEditor('Add semester');

  await pressControl('switch', /^Current semester/);
  await pressButton('Save');

  const added = listServerRecords(server, 'semester').at(-1);
  expect(added).toMatchObject({ name: 'Year 3, Semester 1', startDate: '2027-05-24' });
  expect(listServerRecords(server, 'profile')).toMatchObject([{ currentSemesterId: added.id }]);
});

test('a break and a last day of lectures are saved', async () => {
  const { server } = await openEditor(/^Year 2, Semester 2/);

  await pickValue('Last day of lectures', '2027-05-01');
  await pressButton('Add break');
  await fillFields({ 'Break name': 'Recess' });
  await pickValue('Last day', '2027-03-19');
  await pressButton('Save');

  expect(listServerRecords(server, 'semester')).toMatchObject([
    {
      teachingEndDate: '2027-05-01',
      breaks: [{ name: 'Recess', startDate: '2027-03-15', endDate: '2027-03-19' }]
    }
  ]);
});

test('deleting a semester says what goes with it', async () => {
  await openEditor(/^Year 2, Semester 2/, SAMPLE_RECORDS);

  await pressButton('Delete');

  expect(screen.getByText(/^Its 11 classes, 3 exams and 1 deadline will be deleted/)).toBeVisible();
});

test('after the last semester is deleted, every tab offers to add one', async () => {
  await openEditor(/^Year 2, Semester 2/);

  await pressButton('Delete');
  await pressButton('Delete semester');
  await pressButton('Back');

  for (const tab of ['Today', 'Timetable', 'Grades', 'Exams']) {
    await openTab(tab);
    expect(screen.getByRole('button', { name: 'Add semester' })).toBeVisible();
  }
});
