import { ApiError } from '../lib/api/errors';
import type { PendingWrite } from '../lib/api/types';
import type { Services } from '../services/types';
import type { Replica } from './Replica';

const MAX_BATCH_SIZE = 200;
// These 4xx statuses say nothing about the writes in the request.
const RETRYABLE_STATUSES = [401, 408, 429];

type CycleContext = Pick<Services, 'api' | 'clock'> & {
  replica: Replica;
  token: string;
  signal: AbortSignal;
};

/** Pushes the whole queue, then pulls every page. Rejects at the first request that fails. */
export async function runSyncCycle(context: CycleContext): Promise<void> {
  const { api, clock, replica, token, signal } = context;
  const getState = replica.state.getValue;

  while (getState().queue.length > 0) {
    await pushBatch(getState().queue.slice(0, MAX_BATCH_SIZE), context);
  }

  let hasMore = true;
  while (hasMore) {
    const requestedAt = clock.now();
    const page = await api.pullChanges(getState().progress.cursor, { token, signal });
    await replica.storePulledPage(page, requestedAt);
    hasMore = page.hasMore;
  }
}

async function pushBatch(writes: PendingWrite[], context: CycleContext): Promise<void> {
  const { api, replica, token, signal } = context;
  try {
    await replica.storePushResults(await api.pushWrites(writes, { token, signal }));
  } catch (error) {
    if (!isPermanentFailure(error)) throw error;
    if (writes.length > 1) {
      for (const write of writes) await pushBatch([write], context);
    } else {
      await replica.storePushResults(
        writes.map(({ id }) => ({
          id,
          status: 'rejected',
          errorCode: 'invalid_write',
          serverChange: null
        }))
      );
    }
  }
}

function isPermanentFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}
