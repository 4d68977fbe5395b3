import isDeepEqual from 'fast-deep-equal';
import {
  createEmptyRecords,
  type Edit,
  type Entity,
  type Records,
  type UpsertChange
} from '../domain/records';
import type { Change } from '../lib/api/types';
import type { RecordCache } from './types';

export function getRecordKey({ entity, payload }: Change | Edit): string {
  return `${payload.id}/${entity}`;
}

function getSemesterId({ payload }: Change): string | null {
  return 'semesterId' in payload ? payload.semesterId : null;
}

export function applyChanges(cache: RecordCache, changes: Change[]): RecordCache {
  if (changes.length === 0) return cache;
  const result = new Map(cache);
  for (const change of changes) {
    if (change.op === 'upsert') result.set(getRecordKey(change), change);
    else result.delete(getRecordKey(change));
  }
  return result;
}

/** Groups `cache` by entity, and hides the records that have no live semester. */
export function toRecords(cache: RecordCache): Records {
  const changes = [...cache.values()];
  const semesterIds = new Set(
    changes.filter(({ entity }) => entity === 'semester').map(({ payload }) => payload.id)
  );
  const records = createEmptyRecords();
  for (const change of changes) {
    const semesterId = getSemesterId(change);
    const payloads: UpsertChange['payload'][] = records[change.entity];
    if (semesterId === null || semesterIds.has(semesterId)) payloads.push(change.payload);
  }
  return records;
}

/**
 * Returns `next` with each unchanged list taken from `previous`, or `previous` itself if no list
 * changed. Subscribers compare by identity, so only the readers of a changed entity render.
 */
export function reuseEqualLists(previous: Records, next: Records): Records {
  let records = previous;
  for (const entity of Object.keys(next) as Entity[]) {
    if (!isDeepEqual(previous[entity], next[entity])) {
      records = { ...records, [entity]: next[entity] };
    }
  }
  return records;
}

/**
 * Returns the `updatedAt` for `edit`: `nowMs`, or just after the newest version that the edit
 * replaces. A semester's delete also replaces the records in that semester.
 */
export function getEditTimestamp(
  edit: Edit,
  cache: RecordCache,
  queue: Change[],
  nowMs: number
): string {
  const key = getRecordKey(edit);
  const replaced = [
    cache.get(key),
    ...queue.filter(({ payload }) => payload.id === edit.payload.id)
  ];
  if (edit.entity === 'semester' && edit.op === 'delete') {
    const versions = [...cache.values(), ...queue];
    replaced.push(...versions.filter((change) => getSemesterId(change) === edit.payload.id));
  }
  const timestampMs = replaced.reduce(
    (latestMs, change) =>
      change ? Math.max(latestMs, Date.parse(change.payload.updatedAt) + 1) : latestMs,
    nowMs
  );
  return new Date(timestampMs).toISOString();
}
