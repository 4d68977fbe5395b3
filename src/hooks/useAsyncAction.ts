import { useRef, useState } from 'react';

export type AsyncAction = {
  /** Resolves with whether `action` succeeded. A call during another action is ignored. */
  runAction: (action: () => Promise<void>) => Promise<boolean>;
  /** The message for the last action, if it failed. */
  error: string | null;
};

export function useAsyncAction(describeError: (error: unknown) => string): AsyncAction {
  const [error, setError] = useState<string | null>(null);
  // State changes too late to stop the second tap of a double tap.
  const isBusyRef = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<boolean> {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setError(null);
    try {
      await action();
      return true;
    } catch (caught) {
      setError(describeError(caught));
      return false;
    } finally {
      isBusyRef.current = false;
    }
  }

  return { runAction, error };
}
