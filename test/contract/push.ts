import type { Entity } from '../../src/domain/records';
import {
  buildClass,
  buildEvent,
  buildExam,
  buildProfile,
  buildSemester,
  buildWrite,
  SEMESTER_ID
} from '../factories';
import { buildDelete, EARLIER, LATER, toChange } from './changes';
import { expectApiError, type ContractClient } from './ContractClient';

const ENTRY = buildClass();
const ENTRY_WRITE = buildWrite('classEntry', ENTRY);
const SEMESTER_WRITE = buildWrite('semester', buildSemester());

const REVERSED_BREAK = { name: 'Easter', startDate: '2027-03-29', endDate: '2027-03-26' };
const INVALID_PAYLOADS: [string, Entity, object][] = [
  ['a class that ends at its start', 'classEntry', buildClass({ end: '08:00' })],
  ['a biweekly class without a first date', 'classEntry', buildClass({ recurrence: 'biweekly' })],
  ['a semester that ends at its start', 'semester', buildSemester({ endDate: '2027-01-18' })],
  ['a break that ends before its start', 'semester', buildSemester({ breaks: [REVERSED_BREAK] })],
  ['an exam that ends before its start', 'exam', buildExam({ endsAt: EARLIER })],
  ['an event that ends at its start', 'personalEvent', buildEvent({ end: '08:00' })],
  ['a one-off event without a date', 'personalEvent', buildEvent({ recurrence: 'once' })],
  ["a profile whose id is not the user's", 'profile', buildProfile()]
];

function buildEntryEdit(updatedAt: string) {
  return buildWrite('classEntry', { ...ENTRY, room: 'A1', updatedAt });
}

export function definePushTests(client: ContractClient): void {
  beforeEach(() => client.pushWrites(SEMESTER_WRITE, ENTRY_WRITE));

  test.each([
    ['a later edit', buildEntryEdit(LATER)],
    ['an edit with the same timestamp', buildEntryEdit(ENTRY.updatedAt)],
    ['a later delete', buildDelete('classEntry', ENTRY.id)],
    ['the delete of an unknown record', buildDelete('exam', buildExam().id)],
    ['an event that crosses midnight', buildWrite('personalEvent', buildEvent({ end: '02:00' }))]
  ])('applies %s', async (_, write) => {
    expect(await client.pushWrites(write)).toEqual([
      { id: write.id, status: 'applied', errorCode: null, serverChange: toChange(write) }
    ]);
  });

  test.each([
    ['edit', buildEntryEdit(EARLIER)],
    ['delete', buildDelete('classEntry', ENTRY.id, EARLIER)]
  ])('supersedes an earlier %s and returns the stored record', async (_, write) => {
    expect(await client.pushWrites(write)).toEqual([
      { id: write.id, status: 'superseded', errorCode: null, serverChange: toChange(ENTRY_WRITE) }
    ]);
  });

  test('supersedes an edit that is earlier than a delete', async () => {
    await client.pushWrites(buildDelete('classEntry', ENTRY.id));

    const [result] = await client.pushWrites(buildEntryEdit(ENTRY.updatedAt));

    expect(result).toMatchObject({ status: 'superseded', serverChange: { op: 'delete' } });
  });

  test('restores a record for an edit that is later than its delete', async () => {
    await client.pushWrites(buildDelete('classEntry', ENTRY.id, ENTRY.updatedAt));

    const [result] = await client.pushWrites(buildEntryEdit(LATER));

    expect(result).toMatchObject({ status: 'applied', serverChange: { op: 'upsert' } });
  });

  test('clamps a future timestamp', async () => {
    const [{ serverChange }] = await client.pushWrites(buildEntryEdit('2999-01-01T00:00:00.000Z'));

    expect(serverChange).toMatchObject({ payload: { room: 'A1' } });
    expect(Date.parse(serverChange!.payload.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('answers a repeated id with its first status and the current record', async () => {
    const edit = buildEntryEdit(ENTRY.updatedAt);
    await client.pushWrites(edit);

    const [result] = await client.pushWrites(ENTRY_WRITE);

    expect(result).toMatchObject({ status: 'applied', serverChange: toChange(edit) });
  });

  test("returns a record's state after the whole batch", async () => {
    const deletion = buildDelete('classEntry', ENTRY.id);

    const [editResult] = await client.pushWrites(buildEntryEdit(LATER), deletion);

    expect(editResult).toMatchObject({ status: 'applied', serverChange: toChange(deletion) });
  });

  test.each(INVALID_PAYLOADS)('rejects %s alone', async (_, entity, payload) => {
    const results = await client.pushWrites(buildWrite(entity, payload), buildEntryEdit(LATER));

    expect(results).toMatchObject([
      { status: 'rejected', errorCode: 'invalid_write' },
      { status: 'applied' }
    ]);
  });

  test('returns the stored record for a rejected edit', async () => {
    const [result] = await client.pushWrites(buildWrite('classEntry', { ...ENTRY, end: '07:00' }));

    expect(result.serverChange).toEqual(toChange(ENTRY_WRITE));
  });

  test('rejects the delete of the profile', async () => {
    const [result] = await client.pushWrites(buildDelete('profile', client.session.userId));

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'invalid_write' });
  });

  test('rejects a record under an unknown semester', async () => {
    const [result] = await client.pushWrites(
      buildWrite('exam', buildExam({ semesterId: ENTRY.id }))
    );

    expect(result).toMatchObject({ errorCode: 'semester_not_found', serverChange: null });
  });

  test('rejects a record under a deleted semester', async () => {
    await client.pushWrites(buildDelete('semester', SEMESTER_ID));

    const [result] = await client.pushWrites(buildEntryEdit(LATER));

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'semester_not_found' });
  });

  test("cascades a semester's delete to its records", async () => {
    const deletion = buildDelete('semester', SEMESTER_ID);

    await client.pushWrites(deletion);

    const expectedChanges = [buildDelete('classEntry', ENTRY.id), deletion].map(toChange);
    expect((await client.pullChanges()).changes).toEqual(expectedChanges);
  });

  test("supersedes a semester's delete when one of its records is newer", async () => {
    await client.pushWrites(buildEntryEdit(LATER));

    const [result] = await client.pushWrites(buildDelete('semester', SEMESTER_ID, ENTRY.updatedAt));

    expect(result).toMatchObject({ status: 'superseded', serverChange: toChange(SEMESTER_WRITE) });
  });

  test('refuses a batch of 201 writes', async () => {
    const writes = Array.from({ length: 201 }, () => buildEntryEdit(LATER));

    await expectApiError(client.pushWrites(...writes), 422, 'invalid_request');
  });
}
