/** Defers `createValue` to the first call, so that loading a module builds no table. */
export function createLazyGetter<T extends object>(
  createValue: () => T,
): () => T {
  let value: T | undefined;
  return () => (value ??= createValue());
}
