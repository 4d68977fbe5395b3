import { createContext, use, type Context } from 'react';

/** Returns a context, and a hook that reads it and throws outside its provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const RequiredContext = createContext<T | null>(null);

  function useRequiredContext(): T {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`The ${name} context has no provider`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
