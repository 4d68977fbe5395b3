import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useManualSync } from '../../hooks/useManualSync';
import { useSyncState } from '../../hooks/useSyncState';
import { useAccount, useSessionManager } from '../../store/SessionProvider';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Tries to upload pending changes, then asks, with the count of any that remain. */
export function SignOutRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const { queue } = useSyncState();
  const { isSyncing, syncNow } = useManualSync();
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestSignOut() {
    if (queue.length > 0) await syncNow();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon='logOut' hue='slate' />}
        title={t('settings.signOut.action')}
        trailing={isSyncing && <ActivityIndicator aria-label={t('settings.signOut.uploading')} />}
        onPress={requestSignOut}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon='logOut'
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message', { count: queue.length })}
        confirmLabel={t(queue.length > 0 ? 'settings.signOut.anyway' : 'settings.signOut.confirm')}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={() => sessionManager.signOut(account)}
      />
    </>
  );
}
