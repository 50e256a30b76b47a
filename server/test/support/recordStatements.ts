import pg from 'pg';

export interface Statement {
  sql: string;
  values?: unknown[];
}

/** Records the statements of every pg client in this process, until the returned function is called. */
export function recordStatements(): () => Statement[] {
  const statements: Statement[] = [];
  const {query} = pg.Client.prototype;
  pg.Client.prototype.query = new Proxy(query, {
    apply(target, client, parameters) {
      statements.push({sql: parameters[0], values: parameters[1]});
      return Reflect.apply(target, client, parameters);
    },
  });
  return () => {
    pg.Client.prototype.query = query;
    return statements;
  };
}
