import {Inject, Injectable, type OnApplicationShutdown} from '@nestjs/common';
import {ApiError} from '@tallygoose/core/protocol';
import pg from 'pg';
import type {Logger} from 'pino';
import {CONFIG, type Config} from '../config';
import {LOGGER} from '../logger';
import {columnTypes} from './columnTypes';

export const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;

/**
 * SQLSTATEs after which a retry can succeed: connection exception, transaction rollback, insufficient resources,
 * operator intervention, a read-only standby, and the idle-in-transaction timeout.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;

export interface Queryable {
  queryRows<Row extends object>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]>;
}

export interface Transaction extends Queryable {
  /** Makes it a type error to pass the pool where locks must outlast one statement. */
  readonly isTransaction: true;
}

/** Errors that the driver raises itself, without a SQLSTATE, are failures of the connection. */
function throwDatabaseError(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '')
  ) {
    throw error;
  }
  throwUnavailableError(error);
}

function throwUnavailableError(cause: unknown): never {
  throw new ApiError('service_unavailable', 'database is unavailable', {cause});
}

/** The connection pool. A transient failure surfaces as the `ApiError` `service_unavailable`. */
@Injectable()
export class Database implements Queryable, OnApplicationShutdown {
  private readonly pool: pg.Pool;

  constructor(@Inject(CONFIG) config: Config, @Inject(LOGGER) logger: Logger) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      types: columnTypes,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      async onConnect(client) {
        // The pool listens to idle clients only, and an `error` event without a listener ends the process.
        client.on('error', err =>
          logger.warn({err}, 'database connection lost'),
        );
        // Releases the ledger locks of an instance that terminated without closing its sockets. pg's option of the
        // same name is sent as a startup parameter, which PgBouncer rejects.
        await client.query(
          `SET idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`,
        );
      },
    });
    // The pool re-emits the errors of idle clients, which their own listener has logged.
    this.pool.on('error', () => {});
  }

  queryRows<Row extends object>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    return this.runWithConnection(connection =>
      connection.queryRows(sql, values),
    );
  }

  /** Commits if `operation` resolves, and rolls back if it rejects. The isolation level is READ COMMITTED. */
  runInTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithConnection(async connection => {
      await connection.queryRows('BEGIN ISOLATION LEVEL READ COMMITTED');
      try {
        const result = await operation({...connection, isTransaction: true});
        await connection.queryRows('COMMIT');
        return result;
      } catch (error) {
        await connection.queryRows('ROLLBACK');
        throw error;
      }
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async runWithConnection<Result>(
    operation: (connection: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch(throwUnavailableError);
    let hasFailedQuery = false;
    try {
      return await operation({
        queryRows: (sql, values) =>
          client.query(sql, values).then(
            ({rows}) => rows,
            error => {
              hasFailedQuery = true;
              throwDatabaseError(error);
            },
          ),
      });
    } finally {
      // After a failed query the connection's state is unknown, so the pool discards it.
      client.release(hasFailedQuery);
    }
  }
}
