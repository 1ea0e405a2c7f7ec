type AsyncMethods = Record<string, (...parameters: never[]) => Promise<unknown>>;

/** Makes each method call `assertAllowed` first, and reject with the error that it throws. */
export function guardMethods<Methods extends AsyncMethods>(
  methods: Methods,
  assertAllowed: () => void,
): Methods {
  const entries = Object.entries(methods).map(([name, method]) => [
    name,
    async (...parameters: never[]) => {
      assertAllowed();
      return method(...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}
