import { buildClass, buildRecords, buildSemester } from '../../../test/factories';
import { buildCalendar } from '../../domain/calendarExport';

test('the calendar export works without a global crypto, as on Hermes', () => {
  delete globalThis.crypto;

  jest.requireActual('./cryptoPolyfill');

  expect(buildCalendar(buildRecords({ classEntry: [buildClass()] }), buildSemester())).toContain(
    'BEGIN:VEVENT'
  );
});
