// Times are Timestamps in Firestore and epoch milliseconds everywhere else. A field is a time when
// it is named `at` or `deadline`, or ends in `At`.

type Fields = Record<string, unknown>;

function isTimeField(fieldName: string): boolean {
  return fieldName === 'at' || fieldName === 'deadline' || fieldName.endsWith('At');
}

function isPlainObject(value: unknown): value is Fields {
  return (
    typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype
  );
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

function mapLeafValues(
  fields: object,
  mapLeaf: (value: unknown, fieldName: string) => unknown,
): Fields {
  function mapValue(value: unknown, fieldName: string): unknown {
    if (Array.isArray(value)) {
      return value.map(item => mapValue(item, fieldName));
    }
    return isPlainObject(value) ? mapLeafValues(value, mapLeaf) : mapLeaf(value, fieldName);
  }
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, value]) => [fieldName, mapValue(value, fieldName)]),
  );
}

export function encodeTimeFields(
  fields: object,
  createTimestamp: (milliseconds: number) => unknown,
): Fields {
  return mapLeafValues(fields, (value, fieldName) =>
    typeof value === 'number' && isTimeField(fieldName) ? createTimestamp(value) : value,
  );
}

export function decodeTimeFields(fields: object): Fields {
  return mapLeafValues(fields, value => (isTimestamp(value) ? value.toMillis() : value));
}
