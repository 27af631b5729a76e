// A value that notifies its listeners when it is set.
import type { Unsubscribe } from '../../Services/types';

export function createObservableValue<Value>(initialValue: Value) {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => currentValue,
    setValue(value: Value): void {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    /** Calls `listener` with the current value, then on each change. */
    watchValue(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
