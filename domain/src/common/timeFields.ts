// Times are Timestamps in Firestore and epoch milliseconds everywhere else. A field is a time when
// it is named `at` or `deadline`, or ends in `At`.

type Fields = Record<string, unknown>;
type LeafMapper = (value: unknown, fieldName: string) => unknown;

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

function mapValue(value: unknown, fieldName: string, mapLeaf: LeafMapper): unknown {
  if (Array.isArray(value)) {
    return value.map(item => mapValue(item, fieldName, mapLeaf));
  }
  return isPlainObject(value) ? mapLeafValues(value, mapLeaf) : mapLeaf(value, fieldName);
}

function mapLeafValues(fields: object, mapLeaf: LeafMapper): Fields {
  const mappedFields: Fields = { ...fields };
  for (const fieldName of Object.keys(mappedFields)) {
    mappedFields[fieldName] = mapValue(mappedFields[fieldName], fieldName, mapLeaf);
  }
  return mappedFields;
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
