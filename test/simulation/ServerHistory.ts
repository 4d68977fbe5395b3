import assert from 'node:assert';
import type { PendingWrite, WriteResult } from '../../src/lib/api/types';

type TimeRange = { earliestMs: number; latestMs: number };

/** One state of a record on the server. */
type Version = {
  writeId: string;
  /** Null for a tombstone. */
  content: string | null;
  semesterId: string | null;
  /** The bounds of the stored `updatedAt`, which the server clamps to its time of arrival. */
  updatedAt: TimeRange;
};

/** Serialises every field of a record except `updatedAt`. */
export function getContent(payload: object): string {
  const keys = Object.keys(payload).filter((key) => key !== 'updatedAt');
  return JSON.stringify(payload, keys.sort());
}

/**
 * The versions of each record, derived only from the writes and statuses seen on the network.
 * It shares no code with the client or either server.
 */
export class ServerHistory {
  readonly statusByWriteId = new Map<string, WriteResult['status']>();
  private readonly versionsByRecordId = new Map<string, Version[]>();
  private readonly seenContentsByWriteId = new Map<string, string[]>();

  /** `seenContents` are the records that the device showed when it saved `write`. */
  recordSave(write: PendingWrite, seenContents: string[]): void {
    this.seenContentsByWriteId.set(write.id, seenContents);
  }

  recordPush(writes: PendingWrite[], results: WriteResult[], arrival: TimeRange): void {
    writes.forEach((write, index) => {
      const { status } = results[index];
      const firstStatus = this.statusByWriteId.get(write.id);
      if (firstStatus) {
        assert(status === firstStatus, `Write ${write.id} was ${firstStatus}, then ${status}`);
        return;
      }
      this.statusByWriteId.set(write.id, status);
      if (status === 'applied') this.applyWrite(write, arrival);
      if (status === 'superseded') this.checkSupersededWrite(write);
    });
  }

  listLiveContents(): string[] {
    return [...this.versionsByRecordId.values()]
      .flatMap((versions) => versions.at(-1)!.content ?? [])
      .sort();
  }

  /** Lists the contents that the record of an applied `write` has had, from that write on. */
  listContentsSince(write: PendingWrite): Version['content'][] {
    const versions = this.versionsByRecordId.get(write.payload.id)!;
    const firstIndex = versions.findIndex(({ writeId }) => writeId === write.id);
    return versions.slice(firstIndex).map(({ content }) => content);
  }

  /** Returns the current version of each record that `write` would replace, by record id. */
  private findReplacedVersions({ op, payload }: PendingWrite): Map<string, Version> {
    const replaced = new Map<string, Version>();
    for (const [recordId, versions] of this.versionsByRecordId) {
      const version = versions.at(-1)!;
      const isCascaded = op === 'delete' && version.semesterId === payload.id;
      if (recordId === payload.id || isCascaded) replaced.set(recordId, version);
    }
    return replaced;
  }

  private applyWrite(write: PendingWrite, arrival: TimeRange): void {
    const { id, op, payload } = write;
    const updatedAtMs = Date.parse(payload.updatedAt);
    const replaced = this.findReplacedVersions(write);
    for (const { writeId, updatedAt } of replaced.values()) {
      assert(updatedAt.earliestMs <= updatedAtMs, `Write ${id} replaced the later ${writeId}`);
    }

    const version: Version = {
      writeId: id,
      content: op === 'upsert' ? getContent(payload) : null,
      semesterId: 'semesterId' in payload ? payload.semesterId : null,
      updatedAt: {
        earliestMs: Math.min(updatedAtMs, arrival.earliestMs),
        latestMs: Math.min(updatedAtMs, arrival.latestMs)
      }
    };
    for (const recordId of new Set([payload.id, ...replaced.keys()])) {
      const versions = this.versionsByRecordId.get(recordId) ?? [];
      this.versionsByRecordId.set(recordId, [...versions, version]);
    }
  }

  /** A version that was on the screen when `write` was saved is earlier, whatever its timestamp. */
  private checkSupersededWrite(write: PendingWrite): void {
    const seenContents = this.seenContentsByWriteId.get(write.id) ?? [];
    const isLater = ({ content, updatedAt }: Version) =>
      updatedAt.latestMs > Date.parse(write.payload.updatedAt) &&
      (content === null || !seenContents.includes(content));
    assert(
      [...this.findReplacedVersions(write).values()].some(isLater),
      `Write ${write.id} was superseded, but not by a later write`
    );
  }
}
