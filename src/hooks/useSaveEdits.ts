import type { Edit } from '../domain/records';
import { i18n } from '../i18n';
import { useAccount } from '../store/SessionProvider';
import { QueueFullError } from '../sync/ReplicaStorage';
import { useAsyncAction } from './useAsyncAction';

type EditSaver = {
  /** Resolves with whether the edits are on disk. It does not wait for the network. */
  saveEdits: (edits: Edit[]) => Promise<boolean>;
  saveError: string | null;
};

function describeSaveError(error: unknown): string {
  return i18n.t(error instanceof QueueFullError ? 'sync.queueFull' : 'common.saveFailed');
}

export function useSaveEdits(): EditSaver {
  const { replica, engine } = useAccount();
  const { runAction, error } = useAsyncAction(describeSaveError);

  function saveEdits(edits: Edit[]): Promise<boolean> {
    return runAction(async () => {
      await replica.saveEdits(edits);
      void engine.syncNow();
    });
  }

  return { saveEdits, saveError: error };
}
