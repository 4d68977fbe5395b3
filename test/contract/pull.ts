import {
  buildAccountWrites,
  buildClass,
  buildDeadline,
  buildEvent,
  buildExam,
  buildRecords,
  buildResult,
  buildWrite
} from '../factories';
import { buildDelete, EARLIER, toChange } from './changes';
import type { ContractClient } from './ContractClient';

const EVENT = buildEvent();
const EVENT_WRITE = buildWrite('personalEvent', EVENT);

export function definePullTests(client: ContractClient): void {
  test('returns nothing for a new account', async () => {
    expect(await client.pullChanges()).toMatchObject({ changes: [], cursor: 0, hasMore: false });
  });

  test('returns a time between the request and the response', async () => {
    const requestedAtMs = Date.now();

    const { serverTime } = await client.pullChanges();

    expect(Date.parse(serverTime)).toBeGreaterThanOrEqual(requestedAtMs);
    expect(Date.parse(serverTime)).toBeLessThanOrEqual(Date.now());
  });

  test('returns each entity as it was written, in write order', async () => {
    const records = buildRecords({
      classEntry: [buildClass()],
      courseResult: [buildResult()],
      exam: [buildExam()],
      deadline: [buildDeadline()],
      personalEvent: [EVENT]
    });
    const writes = buildAccountWrites(records, client.session.userId);
    await client.pushWrites(...writes);

    expect((await client.pullChanges()).changes).toEqual(writes.map(toChange));
  });

  test('returns nothing at the current cursor', async () => {
    await client.pushWrites(EVENT_WRITE);
    const { cursor } = await client.pullChanges();

    expect(await client.pullChanges(cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
  });

  test('returns a later upload that has an earlier timestamp', async () => {
    await client.pushWrites(EVENT_WRITE);
    const { cursor } = await client.pullChanges();
    const lateWrite = buildWrite('personalEvent', buildEvent({ updatedAt: EARLIER }));
    await client.pushWrites(lateWrite);

    expect((await client.pullChanges(cursor)).changes).toEqual([toChange(lateWrite)]);
  });

  test('returns only the tombstone of a deleted record', async () => {
    const deletion = buildDelete('personalEvent', EVENT.id);
    await client.pushWrites(EVENT_WRITE);
    await client.pushWrites(deletion);

    expect((await client.pullChanges()).changes).toEqual([toChange(deletion)]);
  });

  test('returns everything for a cursor that it never issued', async () => {
    await client.pushWrites(EVENT_WRITE);

    expect(await client.pullChanges(99)).toMatchObject({
      changes: [toChange(EVENT_WRITE)],
      cursor: 1
    });
  });

  test('returns pages of 1,000 changes', async () => {
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
      const writes = Array.from({ length: 200 }, () => buildWrite('personalEvent', buildEvent()));
      await client.pushWrites(...writes);
    }
    await client.pushWrites(EVENT_WRITE);

    const firstPage = await client.pullChanges();
    const secondPage = await client.pullChanges(firstPage.cursor);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([1_000, true]);
    expect(secondPage).toMatchObject({ changes: [toChange(EVENT_WRITE)], hasMore: false });
  });

  test("returns none of another account's records", async () => {
    await client.api.pushWrites([EVENT_WRITE], await client.createSession('other@example.com'));

    expect((await client.pullChanges()).changes).toEqual([]);
  });
}
