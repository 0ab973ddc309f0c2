export interface ObservableFlag {
  getValue: () => boolean;
  setValue: (value: boolean) => void;
  subscribe: (listener: (value: boolean) => void) => () => void;
}

export function createObservableFlag(initialValue: boolean): ObservableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
