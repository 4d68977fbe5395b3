import type { ClassEntry, PersonalEvent } from '../../src/domain/records';
import type { Change, PendingWrite, WriteResult } from '../../src/lib/api/types';

type Outcome = Pick<WriteResult, 'status' | 'errorCode'>;

type StoredChange = { revision: number; change: Change };

function getKey({ entity, payload }: Pick<Change, 'entity'> & { payload: { id: string } }): string {
  return `${entity}/${payload.id}`;
}

function getSemesterId({ payload }: Change): string | null {
  return 'semesterId' in payload ? payload.semesterId : null;
}

function isValidRecurrence({
  recurrence,
  recurrenceStartDate
}: ClassEntry | PersonalEvent): boolean {
  return recurrence === 'weekly' || recurrenceStartDate !== null;
}

/** One user's records, resolved by the same rules as on the real server. */
export class FakeAccount {
  revision = 0;
  isDeleted = false;
  isLost = false;
  private readonly changes = new Map<string, StoredChange>();
  private readonly receipts = new Map<string, Outcome>();

  constructor(readonly userId: string) {}

  listChanges(since: number): StoredChange[] {
    return [...this.changes.values()]
      .filter(({ revision }) => revision > since)
      .sort((first, second) => first.revision - second.revision);
  }

  applyWrites(writes: PendingWrite[], now: Date): WriteResult[] {
    const outcomes = writes.map((write) => {
      const outcome = this.receipts.get(write.id) ?? this.resolveWrite(write, now.toISOString());
      this.receipts.set(write.id, outcome);
      return { write, outcome };
    });
    return outcomes.map(({ write, outcome }) => ({
      id: write.id,
      ...outcome,
      serverChange: this.findChange(getKey(write))
    }));
  }

  private findChange(key: string): Change | null {
    return this.changes.get(key)?.change ?? null;
  }

  private resolveWrite(write: PendingWrite, now: string): Outcome {
    if (!this.isValid(write)) return { status: 'rejected', errorCode: 'invalid_write' };
    const semesterId = getSemesterId(write);
    if (semesterId && this.findChange(`semester/${semesterId}`)?.op !== 'upsert') {
      return { status: 'rejected', errorCode: 'semester_not_found' };
    }

    const updatedAt = write.payload.updatedAt < now ? write.payload.updatedAt : now;
    const cascaded = this.listCascadedChanges(write);
    const replaced = [this.findChange(getKey(write)), ...cascaded];
    if (replaced.some((change) => change && change.payload.updatedAt > updatedAt)) {
      return { status: 'superseded', errorCode: null };
    }

    for (const { entity, payload } of cascaded) {
      this.storeChange({ entity, op: 'delete', payload: { id: payload.id, updatedAt } });
    }
    const { entity, op, payload } = write;
    this.storeChange({ entity, op, payload: { ...payload, updatedAt } } as Change);
    return { status: 'applied', errorCode: null };
  }

  /** Checks the rules between fields. The bounds of single fields are left to the real server. */
  private isValid(write: PendingWrite): boolean {
    if (write.op === 'delete') return write.entity !== 'profile';
    switch (write.entity) {
      case 'profile':
        return write.payload.id === this.userId;
      case 'semester':
        return (
          write.payload.endDate > write.payload.startDate &&
          write.payload.breaks.every(({ startDate, endDate }) => endDate >= startDate)
        );
      case 'classEntry':
        return write.payload.end > write.payload.start && isValidRecurrence(write.payload);
      case 'personalEvent':
        return write.payload.end !== write.payload.start && isValidRecurrence(write.payload);
      case 'exam':
        return write.payload.endsAt > write.payload.startsAt;
      default:
        return true;
    }
  }

  private listCascadedChanges(write: PendingWrite): Change[] {
    if (write.entity !== 'semester' || write.op !== 'delete') return [];
    const changes = this.listChanges(0).map(({ change }) => change);
    return changes.filter((change) => getSemesterId(change) === write.payload.id);
  }

  private storeChange(change: Change): void {
    this.revision += 1;
    this.changes.set(getKey(change), { revision: this.revision, change });
  }
}
