import sql from 'sql-template-tag';
import type {Queryable, Transaction} from './database';

export async function findUserId(
  queryable: Queryable,
): Promise<string | undefined> {
  const [row] = await queryable.queryRows<{userId: string}>(
    sql`SELECT user_id AS userId FROM profile`,
  );
  return row?.userId;
}

export function insertProfile(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  return transaction.executeStatement(
    sql`INSERT INTO profile (id, user_id) VALUES (1, ${userId})`,
  );
}
