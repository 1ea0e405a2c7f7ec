export type KeyedQueue = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

/** Runs the operations of one key in order, each after the previous one has settled. */
export function createKeyedQueue(): KeyedQueue {
  const lastOperations = new Map<string, Promise<unknown>>();

  return async (key, operation) => {
    // The previous operation's own caller receives its error.
    const result = Promise.resolve(lastOperations.get(key)).then(operation, operation);
    lastOperations.set(key, result);
    try {
      return await result;
    } finally {
      if (lastOperations.get(key) === result) {
        lastOperations.delete(key);
      }
    }
  };
}
