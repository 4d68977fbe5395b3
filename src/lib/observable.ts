export type Unsubscribe = () => void;

/** A changing value, in the shape that React's `useSyncExternalStore` reads. */
export type Observable<T> = {
  getValue: () => T;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type MutableObservable<T> = Observable<T> & { setValue: (value: T) => void };

export function createObservable<T>(initialValue: T): MutableObservable<T> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }
  };
}
