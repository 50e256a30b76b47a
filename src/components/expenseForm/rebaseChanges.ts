import type {ExpenseFields} from '../../types/draft';

/**
 * Moves a form's `changes` from the version `previous` of its expense to `current`. A value that equals the previous
 * one is dropped, and tags keep only what the user added and removed, so neither reverts another device's edit.
 */
export function rebaseChanges(
  changes: Partial<ExpenseFields>,
  previous: ExpenseFields,
  current: ExpenseFields,
): Partial<ExpenseFields> {
  const rebasedChanges = {...changes};
  for (const field of Object.keys(changes) as (keyof ExpenseFields)[]) {
    if (
      changes[field] === previous[field] &&
      previous[field] !== current[field]
    ) {
      delete rebasedChanges[field];
    }
  }
  const {tags} = changes;
  if (tags) {
    rebasedChanges.tags = [...new Set([...current.tags, ...tags])].filter(
      tag =>
        !previous.tags.includes(tag) ||
        (tags.includes(tag) && current.tags.includes(tag)),
    );
  }
  return rebasedChanges;
}
