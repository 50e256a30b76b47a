/** Serializes a `Value` from the JSON text of its field `key` and its other `fields`, of which there is at least one. */
export function serializeWithRawField<Value, Key extends keyof Value & string>(
  fields: Omit<Value, Key>,
  key: Key,
  json: string,
): string {
  return `{"${key}":${json},${JSON.stringify(fields).slice(1)}`;
}
