import type { SyncState } from '../../hooks/useSyncState';
import { i18n } from '../../i18n';
import type { PendingWrite } from '../../lib/api/types';

export function describeSyncState({ status, queue, rejections }: SyncState): string {
  if (status === 'offline') return i18n.t('sync.state.offline', { count: queue.length });
  if (status === 'storageFailed') return i18n.t('sync.state.storageFailed');
  if (rejections.length > 0) return i18n.t('sync.state.rejected', { count: rejections.length });
  if (queue.length > 0) return i18n.t('sync.state.pending', { count: queue.length });
  return i18n.t('sync.state.current');
}

export function describeWrite({ entity, op, payload }: PendingWrite): string {
  const kind = i18n.t(`sync.entities.${entity}`);
  if (op === 'delete') return i18n.t('sync.deletedRecord', { kind });
  if ('title' in payload) return `${kind}: ${payload.title}`;
  if ('courseName' in payload) return `${kind}: ${payload.courseName}`;
  return 'name' in payload ? `${kind}: ${payload.name}` : kind;
}
