import { FakeNotifier } from '../../dev/FakeNotifier';
import { buildExam, buildProfile, buildRecords } from '../../test/factories';
import { SAMPLE_NOW } from '../../test/sampleStudent';
import { ReminderReconciler } from './ReminderReconciler';

const exam = buildExam({ reminderOffsetsMin: [1440, 60] });
const records = buildRecords({ exam: [exam] });

let now, notifier, reconciler;

beforeEach(async () => {
  now = SAMPLE_NOW;
  const clock = { now: () => now };
  notifier = new FakeNotifier(clock);
  reconciler = new ReminderReconciler({ notifier, clock });
  await reconciler.reconcileReminders(records);
});

test('a run without changes keeps the same notifications', async () => {
  await reconciler.reconcileReminders(records);

  expect(notifier.scheduled.map(({ id }) => id)).toEqual(['1', '2']);
});

test('an edit replaces the notifications', async () => {
  await reconciler.reconcileReminders(
    buildRecords({ exam: [{ ...exam, venue: 'LLT9', reminderOffsetsMin: [60] }] })
  );

  expect(notifier.scheduled).toMatchObject([{ body: 'MTH2203 · Thu 18 Mar at 14:00 · LLT9' }]);
});

test('a duplicate notification is cancelled', async () => {
  notifier.scheduled.push({ ...notifier.scheduled[0], id: 'duplicate' });

  await reconciler.reconcileReminders(records);

  expect(notifier.scheduled).toHaveLength(2);
});

test('a run that starts during another schedules nothing twice', async () => {
  notifier.scheduled = [];
  const firstRun = reconciler.reconcileReminders(records);
  await Promise.resolve();

  await Promise.all([firstRun, reconciler.reconcileReminders(records)]);

  expect(notifier.scheduled).toHaveLength(2);
});

test('a reminder that the system is late to deliver is kept', async () => {
  now = new Date('2027-03-18T13:20+03:00');

  await reconciler.reconcileReminders(records);

  expect(notifier.scheduled.map(({ id }) => id)).toEqual(['2']);
});

test('a failure to schedule is reported', async () => {
  jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Too many alarms'));

  await reconciler.reconcileReminders(buildRecords({ exam: [buildExam()] }));

  expect(reconciler.hasFailed.getValue()).toBe(true);
});

describe('with notifications turned off', () => {
  beforeEach(() =>
    reconciler.reconcileReminders({
      ...records,
      profile: [buildProfile({ notificationsOn: false })]
    })
  );

  test('every reminder is cancelled', () => {
    expect(notifier.scheduled).toEqual([]);
  });

  test('turning them on restores the reminders', async () => {
    await reconciler.reconcileReminders(records);

    expect(notifier.scheduled).toHaveLength(2);
  });
});

describe('with 17 exams of 4 offsets each', () => {
  const exams = Array.from({ length: 17 }, (_, index) =>
    buildExam({
      startsAt: `2027-04-${10 + index}T06:00:00.000Z`,
      endsAt: `2027-04-${10 + index}T09:00:00.000Z`,
      reminderOffsetsMin: [10080, 1440, 180, 60]
    })
  );
  const allFireTimes = exams
    .flatMap(({ startsAt, reminderOffsetsMin }) =>
      reminderOffsetsMin.map((offset) => Date.parse(startsAt) - offset * 60_000)
    )
    .sort();

  beforeEach(() => reconciler.reconcileReminders(buildRecords({ exam: exams })));

  test('the soonest 60 are held', () => {
    expect(notifier.scheduled.map(({ fireAt }) => fireAt.getTime())).toEqual(
      allFireTimes.slice(0, 60)
    );
  });

  test('the rest follow on a later run', async () => {
    now = new Date('2027-04-12T12:00Z');
    notifier.deliverDue();

    await reconciler.reconcileReminders(buildRecords({ exam: exams }));

    now = new Date('2027-05-01T00:00Z');
    expect(notifier.deliverDue().map(({ fireAt }) => fireAt.getTime())).toEqual(allFireTimes);
  });
});
