import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** `useAsyncAction` for a screen that shows progress, at the cost of two renders per action. */
export function useBusyAction(
  describeError: (error: unknown) => string
): AsyncAction & { isBusy: boolean } {
  const { runAction, error } = useAsyncAction(describeError);
  const [isBusy, setIsBusy] = useState(false);

  function runBusyAction(action: () => Promise<void>): Promise<boolean> {
    return runAction(async () => {
      setIsBusy(true);
      try {
        await action();
      } finally {
        setIsBusy(false);
      }
    });
  }

  return { runAction: runBusyAction, isBusy, error };
}
