import type { PendingWrite } from '../lib/api/types';
import type { Services } from '../services/types';
import { applyChanges, toRecords } from './changes';
import { ReplicaStorage } from './ReplicaStorage';

/**
 * Queues the stored records of `lostUserId` for upload by `newUserId`. Each keeps its `updatedAt`,
 * so the newest version wins when several phones do this.
 */
export async function queueLostRecords(
  lostUserId: string,
  newUserId: string,
  { storage, clock, createId }: Pick<Services, 'storage' | 'clock' | 'createId'>
): Promise<void> {
  const { cache, queue } = await new ReplicaStorage(storage, lostUserId).readState();
  const { semester, profile, ...otherRecords } = toRecords(applyChanges(cache, queue));
  // The server rejects a record that precedes its semester, and a profile with another user's id.
  const orderedRecords = {
    semester,
    profile: profile.map((payload) => ({ ...payload, id: newUserId })),
    ...otherRecords
  };
  const queuedAt = clock.now().toISOString();
  const writes = Object.entries(orderedRecords).flatMap(([entity, payloads]) =>
    payloads.map((payload) => ({ id: createId(), entity, op: 'upsert', payload, queuedAt }))
  );
  await new ReplicaStorage(storage, newUserId).writeQueue(writes as PendingWrite[]);
}
