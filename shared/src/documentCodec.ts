/**
 * Records hold instants as epoch milliseconds, which survive JSON; Firestore holds timestamps.
 * A numeric field is an instant when its name ends in `At` or is `asOf`.
 */
type DocumentFields = Record<string, unknown>;

function isPlainObject(value: unknown): value is DocumentFields {
  return typeof value === 'object' && value !== null && value.constructor === Object;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  );
}

/** Converts a record's field, or a query's filter value, to what Firestore stores. */
export function encodeField(fieldName: string, value: unknown): unknown {
  if (typeof value === 'number' && /(At|^asOf)$/.test(fieldName)) return new Date(value);
  if (Array.isArray(value)) return value.map((element) => encodeField(fieldName, element));
  return isPlainObject(value) ? encodeDocument(value) : value;
}

/** Omits `undefined` fields, which Firestore rejects. */
export function encodeDocument(fields: object): DocumentFields {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([fieldName, value]) => [fieldName, encodeField(fieldName, value)]),
  );
}

function decodeValue(value: unknown): unknown {
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(decodeValue);
  return isPlainObject(value) ? decodeDocument(value) : value;
}

export function decodeDocument<Result = DocumentFields>(fields: object): Result {
  const entries = Object.entries(fields).map(([fieldName, value]) => [
    fieldName,
    decodeValue(value),
  ]);
  return Object.fromEntries(entries) as Result;
}
