import { buildRecords } from '../../test/factories';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { findControl, openTab, pressButton } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';
import { LONGEST_RECORDS } from './longestRecords';

const ACCOUNTS = {
  filled: SAMPLE_RECORDS,
  empty: buildRecords(),
  'no-semester': buildRecords({ semester: [] }),
  longest: LONGEST_RECORDS
};

const TODAY_TIMES = {
  'in-class': '2027-03-15T08:40',
  evening: '2027-03-15T19:00',
  'free-day': '2027-03-21T09:00',
  'before-semester': '2027-01-09T09:00',
  'after-semester': '2027-06-01T09:00'
};

for (const [state, records] of Object.entries(ACCOUNTS)) {
  test(`tabs, ${state}`, async ({ page, createAccount, openApp }) => {
    await openApp(await createAccount(records));
    for (const tab of ['Today', 'Timetable', 'Grades', 'Exams']) {
      await openTab(page, tab);
      await captureScreen(page, `${tab.toLowerCase()}-${state}`);
    }
  });
}

for (const [state, time] of Object.entries(TODAY_TIMES)) {
  test(`today, ${state}`, async ({ page, createAccount, openApp }) => {
    await openApp(await createAccount(SAMPLE_RECORDS), { now: new Date(`${time}+03:00`) });
    await captureScreen(page, `today-${state}`);
  });
}

test('today, offline', async ({ page, context, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await context.setOffline(true);
  await findControl(page, 'checkbox', 'Proposal draft is done').click();
  await captureScreen(page, 'today-offline');
  await pressButton(page, 'Offline · 1 change pending');
  await captureScreen(page, 'today-sync-sheet');
});
