import type { UpsertChange } from '../domain/records';
import type { PendingWrite, WriteResult } from '../lib/api/types';

export type Rejection = { write: PendingWrite; errorCode: NonNullable<WriteResult['errorCode']> };

export type PullProgress = {
  cursor: number;
  hasCompletedPull: boolean;
  /** Server time minus device time. It is used only to stamp edits. */
  clockOffsetMs: number;
};

/** The server's live records, by record key. */
export type RecordCache = ReadonlyMap<string, UpsertChange>;

export type ReplicaState = {
  cache: RecordCache;
  queue: PendingWrite[];
  rejections: Rejection[];
  progress: PullProgress;
};
