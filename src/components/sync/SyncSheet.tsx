import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useManualSync } from '../../hooks/useManualSync';
import { useSyncState } from '../../hooks/useSyncState';
import { useAccount } from '../../store/SessionProvider';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';
import { describeSyncState, describeWrite } from './describeSync';

const MAX_PENDING_ROWS = 30;

type Props = { onClose: () => void };

export function SyncSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { replica } = useAccount();
  const { isSyncing, syncNow } = useManualSync();
  const [dismissError, setDismissError] = useState<string | null>(null);
  const syncState = useSyncState();
  const { status, queue, rejections } = syncState;

  function dismissRejections() {
    replica.dismissRejections().catch(() => setDismissError(t('common.saveFailed')));
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('sync.title')}>
      <RowGroup>
        <ListRow
          leading={
            status === 'online' ? (
              <IconTile icon='cloudCheck' hue='green' />
            ) : (
              <IconTile icon='cloudOff' hue='amber' />
            )
          }
          title={describeSyncState(syncState)}
          subtitle={t(`sync.explanation.${status}`)}
        />
      </RowGroup>

      {rejections.length > 0 && (
        <Section title={t('sync.rejectedTitle')}>
          <RowGroup>
            {rejections.map(({ write, errorCode }) => (
              <ListRow
                key={write.id}
                leading={<IconTile icon='circleAlert' hue='red' />}
                title={describeWrite(write)}
                subtitle={t(`sync.rejections.${errorCode}`)}
              />
            ))}
          </RowGroup>
          <Notice message={dismissError} />
          <Button variant='outline' label={t('sync.dismiss')} onPress={dismissRejections} />
        </Section>
      )}

      {queue.length > 0 && (
        <Section title={t('sync.pendingTitle')}>
          <RowGroup>
            {queue.slice(0, MAX_PENDING_ROWS).map((write) => (
              <ListRow
                key={write.id}
                leading={<IconTile icon='cloudUpload' hue='blue' />}
                title={describeWrite(write)}
              />
            ))}
          </RowGroup>
          {queue.length > MAX_PENDING_ROWS && (
            <Typography variant='secondary' isMuted>
              {t('sync.morePending', { count: queue.length - MAX_PENDING_ROWS })}
            </Typography>
          )}
        </Section>
      )}

      <Button icon='refreshCw' label={t('sync.syncNow')} isBusy={isSyncing} onPress={syncNow} />
    </Sheet>
  );
}
