import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncState } from '../../hooks/useSyncState';
import { minHeights, spacing } from '../../theme/tokens';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { describeSyncState } from './describeSync';
import { SyncSheet } from './SyncSheet';

/** Shows in a tab's header while the phone is offline or a change needs attention. */
export function SyncChip() {
  const syncState = useSyncState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = syncState.status === 'offline';
  const isVisible = syncState.status !== 'online' || syncState.rejections.length > 0;

  return (
    <>
      {isVisible && (
        <Touchable aria-live='polite' onPress={() => setIsSheetOpen(true)} style={styles.chip}>
          <Tag
            label={describeSyncState(syncState)}
            tone={isOffline ? 'caution' : 'danger'}
            icon={isOffline ? 'cloudOff' : 'circleAlert'}
          />
        </Touchable>
      )}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: minHeights.touchTarget,
    maxWidth: '100%',
    marginBottom: -spacing.sm
  }
});
