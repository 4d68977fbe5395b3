import { useSyncExternalStore } from 'react';
import type { Observable } from '../lib/observable';

export function useObservable<T>(observable: Observable<T>): T {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders only when the result of `selectValue` changes. */
export function useSelector<T, S>(observable: Observable<T>, selectValue: (value: T) => S): S {
  return useSyncExternalStore(observable.subscribe, () => selectValue(observable.getValue()));
}
