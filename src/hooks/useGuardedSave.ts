import { useRef, useState } from 'react';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { Edit } from '../domain/records';
import { useSaveEdits } from './useSaveEdits';

export type DiscardGuard = {
  isAsking: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
};

export type GuardedSave = ReturnType<typeof useSaveEdits> & {
  guard: DiscardGuard;
  /** Calls `leaveScreen` without asking about the changes. */
  closeScreen: (leaveScreen: () => void) => void;
  /** Saves at most once, then calls `leaveScreen`, which by default goes back. */
  saveAndClose: (edits: Edit[], leaveScreen?: () => void) => Promise<void>;
};

/** While `hasChanges`, leaving without a save asks first: by button, Android back or iOS swipe. */
export function useGuardedSave(hasChanges: boolean): GuardedSave {
  const navigation = useNavigation();
  const { saveEdits, saveError } = useSaveEdits();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function saveAndClose(edits: Edit[], leaveScreen = () => navigation.goBack()) {
    // The screen stays tappable while it animates out.
    if (isSavedRef.current || !(await saveEdits(edits))) return;
    closeScreen(leaveScreen);
  }

  function closeScreen(leaveScreen: () => void) {
    isSavedRef.current = true;
    leaveScreen();
  }

  const guard: DiscardGuard = {
    isAsking: blockedAction !== null,
    confirmDiscard: () => blockedAction && navigation.dispatch(blockedAction),
    cancelDiscard: () => setBlockedAction(null)
  };

  return { guard, saveEdits, saveError, saveAndClose, closeScreen };
}
