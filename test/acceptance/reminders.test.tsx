import { fillFields, openTab, pickValue, pressButton, pressControl } from '../screens/actions';
import { launchApp } from '../screens/launchApp';

/** At 07:30, adds an exam at 09:30 with only the 1-hour reminder. */
async function addExamInTwoHours() {
  await openTab('Exams');
  await pressButton('Add exam');
  await fillFields({ Course: 'CSC1100', Venue: 'LLT2' });
  await pickValue('Date', '2027-03-15');
  await pickValue('Starts', '09:30');
  await pressControl('checkbox', '1 day');
  await pressButton('Save');
}

function listDeliveredBy(notifier, time) {
  jest.setSystemTime(new Date(`2027-03-15T${time}+03:00`));
  return notifier.deliverDue();
}

test('acceptance 7: an exam reminder arrives one hour before the start', async () => {
  const { phone } = await launchApp();

  await addExamInTwoHours();

  expect(listDeliveredBy(phone.notifier, '08:29:59')).toEqual([]);
  expect(listDeliveredBy(phone.notifier, '08:30:00')).toMatchObject([
    { title: 'Exam in 1 hour: CSC1100', body: 'CSC1100 · Mon 15 Mar at 09:30 · LLT2' }
  ]);
});

test('acceptance 8: deleting an exam cancels its reminder', async () => {
  const { phone } = await launchApp();
  await addExamInTwoHours();
  expect(phone.notifier.scheduled).toHaveLength(1);

  await pressButton(/CSC1100/);
  await pressButton('Delete');
  await pressButton('Delete exam');

  expect(listDeliveredBy(phone.notifier, '09:30:00')).toEqual([]);
});
