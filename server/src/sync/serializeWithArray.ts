/** Serializes a `Value` from its other `fields`, at least one, and the already serialized items of its array `key`. */
export function serializeWithArray<Value, Key extends keyof Value & string>(
  fields: Omit<Value, Key>,
  key: Key,
  serializedItems: readonly string[],
): string {
  return `{"${key}":[${serializedItems.join()}],${JSON.stringify(fields).slice(1)}`;
}
