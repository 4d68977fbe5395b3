import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { useManualSync } from '../../hooks/useManualSync';
import { useSyncState } from '../../hooks/useSyncState';
import { useAccount, useSessionManager } from '../../store/SessionProvider';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const sessionManager = useSessionManager();
  const { status } = useSyncState();
  const { isSyncing, syncNow } = useManualSync();

  return (
    <Screen>
      <ScreenBody isCentered>
        {status === 'online' ? (
          <LoadingState
            title={t('signIn.firstSync.title')}
            message={t('signIn.firstSync.message')}
          />
        ) : (
          <EmptyState
            icon='cloudOff'
            hue='slate'
            title={t('signIn.firstSync.failed')}
            message={t(status === 'offline' ? 'signIn.firstSync.offline' : 'common.saveFailed')}
          >
            <Button label={t('common.tryAgain')} isBusy={isSyncing} onPress={syncNow} />
            <Button
              variant='outline'
              label={t('settings.signOut.action')}
              onPress={() => sessionManager.signOut(account)}
            />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
