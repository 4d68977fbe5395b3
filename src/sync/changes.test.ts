import {
  buildClass,
  buildEvent,
  buildSemester,
  buildWrite,
  SEMESTER_ID
} from '../../test/factories';
import { createDelete, createUpsert } from '../domain/records';
import type { Change } from '../lib/api/types';
import { applyChanges, getEditTimestamp, toRecords } from './changes';

const NOW = '2027-03-15T06:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const FUTURE = '2027-03-15T07:00:00.000Z';
const JUST_AFTER_FUTURE = '2027-03-15T07:00:00.001Z';

const SEMESTER = buildWrite('semester', buildSemester());

function buildCache(...changes: Change[]) {
  return applyChanges(new Map(), changes);
}

describe('applyChanges', () => {
  const entry = buildClass({ updatedAt: FUTURE });
  const cache = buildCache(SEMESTER, buildWrite('classEntry', entry));
  const deletion = buildWrite('classEntry', { id: entry.id, updatedAt: NOW }, 'delete');

  test('replaces a record without comparing timestamps', () => {
    const olderEntry = { ...entry, room: 'A1', updatedAt: NOW };

    const result = applyChanges(cache, [buildWrite('classEntry', olderEntry)]);

    expect(toRecords(result).classEntry).toEqual([olderEntry]);
  });

  test('removes a deleted record', () => {
    expect(toRecords(applyChanges(cache, [deletion])).classEntry).toEqual([]);
  });

  test('does not modify its input', () => {
    applyChanges(cache, [deletion]);

    expect(toRecords(cache).classEntry).toEqual([entry]);
  });
});

describe('toRecords', () => {
  test('hides a record that has no live semester', () => {
    expect(toRecords(buildCache(buildWrite('classEntry', buildClass()))).classEntry).toEqual([]);
  });

  test('shows a personal event, which needs no semester', () => {
    const event = buildEvent();
    const cache = buildCache(buildWrite('personalEvent', event));

    expect(toRecords(cache).personalEvent).toEqual([event]);
  });
});

describe('getEditTimestamp', () => {
  const futureEntry = buildClass({ updatedAt: FUTURE });
  const futureWrite = buildWrite('classEntry', futureEntry);
  const edit = createUpsert('classEntry', futureEntry);
  const semesterDelete = createDelete('semester', SEMESTER_ID);

  test('is the current time when the previous version is older', () => {
    expect(getEditTimestamp(semesterDelete, buildCache(SEMESTER), [], NOW_MS)).toBe(NOW);
  });

  test('is later than the cached version', () => {
    expect(getEditTimestamp(edit, buildCache(futureWrite), [], NOW_MS)).toBe(JUST_AFTER_FUTURE);
  });

  test('is later than a queued version', () => {
    expect(getEditTimestamp(edit, buildCache(), [futureWrite], NOW_MS)).toBe(JUST_AFTER_FUTURE);
  });

  test("is later than a deleted semester's cached records", () => {
    const cache = buildCache(SEMESTER, futureWrite);

    expect(getEditTimestamp(semesterDelete, cache, [], NOW_MS)).toBe(JUST_AFTER_FUTURE);
  });

  test("is later than a deleted semester's queued records", () => {
    const cache = buildCache(SEMESTER);

    expect(getEditTimestamp(semesterDelete, cache, [futureWrite], NOW_MS)).toBe(JUST_AFTER_FUTURE);
  });

  test("ignores a renamed semester's records", () => {
    const rename = createUpsert('semester', buildSemester({ name: 'Recess term' }));

    expect(getEditTimestamp(rename, buildCache(SEMESTER, futureWrite), [], NOW_MS)).toBe(NOW);
  });
});
