/** One page of a list that is read by keyset. */
export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}
