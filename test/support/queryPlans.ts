import sql from 'sql-template-tag';

/** Runs `operation` on a recording database, and returns the `EXPLAIN QUERY PLAN` text of each of its queries. */
export async function recordQueryPlans(database, operation) {
  const plans: string[] = [];
  const addRecording = queryable => ({
    ...queryable,
    async queryRows(statement) {
      const steps = await queryable.queryRows(
        sql`EXPLAIN QUERY PLAN ${statement}`,
      );
      plans.push(steps.map(step => step.detail).join('\n'));
      return queryable.queryRows(statement);
    },
  });
  await operation({
    ...addRecording(database),
    readSnapshot: callback =>
      database.readSnapshot(snapshot => callback(addRecording(snapshot))),
    runTransaction: callback =>
      database.runTransaction(transaction =>
        callback(addRecording(transaction)),
      ),
  });
  return plans;
}
