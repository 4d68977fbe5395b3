import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '../store/SessionProvider';
import { useTheme } from '../store/ThemeProvider';

/** Tracks only the syncs that the student asked for, so that others show no spinner. */
export function useManualSync(): { isSyncing: boolean; syncNow: () => Promise<void> } {
  const { engine } = useAccount();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow() {
    setIsSyncing(true);
    await engine.syncNow();
    setIsSyncing(false);
  }

  return { isSyncing, syncNow };
}

/** Returns the `refreshControl` with which pulling a list down syncs. */
export function useSyncControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isSyncing, syncNow } = useManualSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
