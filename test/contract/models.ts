import type { AssistantRequest, ScannedEntry } from '../../src/lib/api/types';
import type { FakeServer } from '../fakeServer/FakeServer';
import { expectApiError, type ContractClient } from './ContractClient';
import { renderTimetable } from './timetableImage';

export const ASSISTANT_REQUEST: AssistantRequest = {
  question: 'Next class?',
  history: [],
  snapshot: {
    now: '2027-03-15T07:30',
    weekday: 1,
    weekStart: 'mon',
    use24h: true,
    rangeEndDate: '2027-05-14',
    currentSemester: null,
    classes: [],
    personalEvents: [],
    exams: [],
    deadlines: [],
    semesters: [],
    cgpa: null,
    creditUnits: 0,
    degreeClass: null,
    gpaTargets: []
  }
};

const TIMETABLE_ENTRIES: ScannedEntry[] = [
  { courseCode: 'CSC2205', courseName: 'Databases', lecturer: 'Dr. Namara' },
  { courseCode: 'MTH2203', courseName: 'Geometry', lecturer: 'Dr. Kato' },
  { courseCode: 'CSC2209', courseName: 'Networks', lecturer: 'Dr. Auma' }
].map((course, index) => ({
  ...course,
  room: 'Room 24',
  weekday: index + 1,
  start: '08:00',
  end: '10:00'
}));

export function defineModelTests(client: ContractClient, fakeServer: FakeServer): void {
  function scanTimetable(entries: ScannedEntry[]) {
    // The fake server does not read the image.
    fakeServer.scannedEntries = entries;
    return client.api.scanImage(renderTimetable(entries), client.session);
  }

  test('POST /assistant replies with text', async () => {
    expect(await client.api.askAssistant(ASSISTANT_REQUEST, client.session)).toMatch(/\w+ \w+/);
  });

  test.each([0, 501])('POST /assistant refuses a question of %d characters', async (length) => {
    const request = { ...ASSISTANT_REQUEST, question: 'a'.repeat(length) };

    await expectApiError(client.api.askAssistant(request, client.session), 422, 'invalid_request');
  });

  test('POST /scan returns the entries of a timetable', async () => {
    expect(await scanTimetable(TIMETABLE_ENTRIES)).toEqual(TIMETABLE_ENTRIES);
  });

  test('POST /scan refuses a table that has no class', async () => {
    await expectApiError(scanTimetable([]), 422, 'unreadable_image');
  });
}
