import type { AppStore, RootState } from './store';

/** Calls `onChange` whenever the selected value changes. Returns a function that unsubscribes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): () => void {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      onChange(value, previousValue);
    }
  });
}
