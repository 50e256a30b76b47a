/** Awaits a mutation. `createQueryFn` has already shown a failure to the user. */
export async function hasSucceeded(
  mutation: Promise<{error?: unknown}>,
): Promise<boolean> {
  return (await mutation).error === undefined;
}
