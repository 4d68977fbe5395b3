import type { KeyValueStorage } from '../../src/services/types';
import { flushPromises } from '../sync/timers';

/** After `writesBefore` more writes, the next one ends the app's process or throws. */
export type DiskFault = { kind: 'crash' | 'error'; writesBefore: number };

class InjectedDiskError extends Error {}

export function ignoreInjectedError(error: unknown): void {
  if (!(error instanceof InjectedDiskError)) throw error;
}

/** Storage that outlives the app's process. A write takes one turn of the event loop. */
export class SimulatedDisk {
  fault: DiskFault | null = null;
  pendingWriteCount = 0;
  crashCount = 0;
  private readonly values = new Map<string, string>();

  /** Returns the storage of one process. Aborting `appProcess` ends that process. */
  createStorage(appProcess: AbortController): KeyValueStorage {
    return {
      getItem: async (key) => this.values.get(key) ?? null,
      setItem: (key, value) => this.runWrite(appProcess, () => this.values.set(key, value)),
      removeItem: (key) => this.runWrite(appProcess, () => this.values.delete(key))
    };
  }

  private async runWrite(appProcess: AbortController, applyWrite: () => void): Promise<void> {
    this.pendingWriteCount += 1;
    await flushPromises();
    this.pendingWriteCount -= 1;

    const faultKind = appProcess.signal.aborted ? null : this.takeDueFault();
    if (faultKind === 'error') throw new InjectedDiskError('The storage write failed');
    if (faultKind === 'crash') {
      this.crashCount += 1;
      appProcess.abort();
    }
    // An ended process never continues past a write.
    if (appProcess.signal.aborted) return new Promise(() => undefined);
    applyWrite();
  }

  private takeDueFault(): DiskFault['kind'] | null {
    if (!this.fault) return null;
    const { kind, writesBefore } = this.fault;
    this.fault = writesBefore === 0 ? null : { kind, writesBefore: writesBefore - 1 };
    return writesBefore === 0 ? kind : null;
  }
}
