/** No file has the sync timestamps, and `createdBy` changes only when turning on sync replaces the user's id. */
const IGNORED_FIELDS = new Set(['timestamps', 'createdBy']);

const serializeContent = (content: unknown) =>
  JSON.stringify(content, (key, value) =>
    IGNORED_FIELDS.has(key) ? undefined : value,
  );

/** Compares two reads of an export's data. */
export function hasSameContent<Content>(
  first: Content,
  second: Content,
): boolean {
  return serializeContent(first) === serializeContent(second);
}
