interface StoredValue<Value> {
  read(): Value;
  write(value: Value): void;
}

/** A JSON value in localStorage, for state that a phone's system keeps across launches. */
export function openStoredValue<Value>(name: string, defaultValue: Value): StoredValue<Value> {
  const key = `preview/${name}`;
  return {
    read: () => JSON.parse(localStorage.getItem(key) ?? 'null') ?? defaultValue,
    write: value => localStorage.setItem(key, JSON.stringify(value)),
  };
}
