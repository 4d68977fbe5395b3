import type { PendingWrite } from '../lib/api/types';
import { useAccount } from '../store/SessionProvider';
import { useObservable, useSelector } from '../store/useObservable';
import type { SyncStatus } from '../sync/SyncEngine';
import type { Rejection } from '../sync/types';

export type SyncState = { status: SyncStatus; queue: PendingWrite[]; rejections: Rejection[] };

export function useSyncState(): SyncState {
  const { engine, replica } = useAccount();
  return {
    status: useObservable(engine.status),
    queue: useSelector(replica.state, ({ queue }) => queue),
    rejections: useSelector(replica.state, ({ rejections }) => rejections)
  };
}

export function useIsOffline(): boolean {
  return useObservable(useAccount().engine.status) === 'offline';
}
