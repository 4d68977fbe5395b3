import type { UpsertChange } from '../domain/records';
import type { Change, PendingWrite } from '../lib/api/types';
import { readJson, writeJson } from '../services/jsonStorage';
import type { KeyValueStorage } from '../services/types';
import { getRecordKey } from './changes';
import type { PullProgress, RecordCache, Rejection, ReplicaState } from './types';

// A change to a stored shape needs a new version and a migration from this one.
const FORMAT_VERSION = 1;

// Android cannot read back a value over about 2 MB. Records are therefore sharded by the first
// digit of their id, and the queue has a size limit.
const SHARD_NAMES = [...'0123456789abcdef'];
const MAX_QUEUE_BYTES = 1_500_000;

const INITIAL_PROGRESS: PullProgress = { cursor: 0, hasCompletedPull: false, clockOffsetMs: 0 };

export class QueueFullError extends Error {}

/** Counts `rejections` too, because every queued write can become one. */
export function checkQueueSize(queue: PendingWrite[], rejections: Rejection[]): void {
  if (new TextEncoder().encode(JSON.stringify([queue, rejections])).length > MAX_QUEUE_BYTES) {
    throw new QueueFullError(`The queue and the rejections exceed ${MAX_QUEUE_BYTES} bytes`);
  }
}

function getShardName({ payload }: Change): string {
  return payload.id.charAt(0);
}

/** The on-disk format of one account's cache and queue. */
export class ReplicaStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string
  ) {}

  async readState(): Promise<ReplicaState> {
    const [shards, queue, rejections, progress] = await Promise.all([
      Promise.all(SHARD_NAMES.map((name) => this.readValue<UpsertChange[]>(`records/${name}`, []))),
      this.readValue<PendingWrite[]>('queue', []),
      this.readValue<Rejection[]>('rejections', []),
      this.readValue('progress', INITIAL_PROGRESS)
    ]);
    const cache = new Map(shards.flat().map((change) => [getRecordKey(change), change]));
    return { cache, queue, rejections, progress };
  }

  /** Writes the shards of `cache` that `changes` affect. */
  async writeCache(cache: RecordCache, changes: Change[]): Promise<void> {
    for (const name of new Set(changes.map(getShardName))) {
      const shard = [...cache.values()].filter((change) => getShardName(change) === name);
      await writeJson(this.storage, this.getKey(`records/${name}`), shard);
    }
  }

  writeQueue(queue: PendingWrite[]): Promise<void> {
    return writeJson(this.storage, this.getKey('queue'), queue);
  }

  writeRejections(rejections: Rejection[]): Promise<void> {
    return writeJson(this.storage, this.getKey('rejections'), rejections);
  }

  writeProgress(progress: PullProgress): Promise<void> {
    return writeJson(this.storage, this.getKey('progress'), progress);
  }

  async deleteAll(): Promise<void> {
    // The cursor goes first, so that an interrupted delete leads to a full pull.
    const names = [
      'progress',
      'queue',
      'rejections',
      ...SHARD_NAMES.map((name) => `records/${name}`)
    ];
    for (const name of names) await this.storage.removeItem(this.getKey(name));
  }

  private readValue<T>(name: string, defaultValue: T): Promise<T> {
    return readJson(this.storage, this.getKey(name), defaultValue);
  }

  private getKey(name: string): string {
    return `v${FORMAT_VERSION}/accounts/${this.userId}/${name}`;
  }
}
