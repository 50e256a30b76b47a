/** Maps objects to the rows of a table keyed by `(ledger_id, id)`. A column's name is its field's, in snake_case. */
import {fromMinorUnits, type RecordKey, toMinorUnits} from '@tallygoose/core';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {SqlValue} from '../platform/sqlite';
import type {Queryable, Transaction} from './database';

interface ColumnCodec {
  encode(value: unknown): unknown;
  decode(value: SqlValue): unknown;
}

const CODECS = {
  /** Text and integers. */
  plain: {encode: value => value, decode: value => value},
  boolean: {encode: Number, decode: Boolean},
  json: {encode: JSON.stringify, decode: value => JSON.parse(String(value))},
  /** Integer minor units. They are bound as text, because drivers bind large numbers as REAL. */
  amount: {
    encode: value => value && String(toMinorUnits(String(value))),
    decode: value => (value === null ? null : fromMinorUnits(value)),
  },
} satisfies Record<string, ColumnCodec>;

interface TableDefinition<Value> {
  name: string;
  /** The value of the `type` field, which is not stored. */
  type?: string;
  fields: Record<
    Exclude<keyof Value, 'type' | keyof RecordKey>,
    keyof typeof CODECS
  >;
  /** Columns that are computed on each write and only used in queries. */
  derivedColumns?: Record<string, (value: Value) => SqlValue>;
}

export interface Table<Value> {
  name: Sql;
  /** `clauses` follows `SELECT … FROM <table>`: joins, conditions, order and limit. */
  selectRows(queryable: Queryable, clauses: Sql): Promise<Value[]>;
  findRow(queryable: Queryable, key: RecordKey): Promise<Value | undefined>;
  /** In no particular order. Keys without a row are left out. */
  findRows(queryable: Queryable, keys: readonly RecordKey[]): Promise<Value[]>;
  upsertRows(transaction: Transaction, values: readonly Value[]): Promise<void>;
  deleteRows(
    transaction: Transaction,
    keys: readonly RecordKey[],
  ): Promise<void>;
}

const toSnakeCase = (field: string) =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** A subquery for `column IN …` that takes any number of values as one parameter. */
export function selectValues(values: readonly SqlValue[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** A subquery for `(ledger_id, id) IN …`. */
export function selectKeys(keys: readonly RecordKey[]): Sql {
  const keyPairs = keys.map(({ledgerId, id}) => [ledgerId, id]);
  return sql`(SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(keyPairs)}))`;
}

export function defineTable<Value extends RecordKey>({
  name,
  type,
  fields,
  derivedColumns = {},
}: TableDefinition<Value>): Table<Value> {
  const mappings = Object.entries<keyof typeof CODECS>({
    ledgerId: 'plain',
    id: 'plain',
    ...fields,
  }).map(([field, codecName]) => ({
    field: field as keyof Value,
    column: toSnakeCase(field),
    codec: CODECS[codecName] as ColumnCodec,
  }));
  const storedColumns = mappings.map(({column}) => column);
  const writtenColumns = [...storedColumns, ...Object.keys(derivedColumns)];

  const selectHead = raw(
    `SELECT ${storedColumns.map(column => `${name}.${column}`)} FROM ${name}`,
  );
  const insertHead = raw(
    `INSERT INTO ${name} (${writtenColumns})
     SELECT ${writtenColumns.map((_, index) => `value ->> ${index}`)}`,
  );
  const assignments = raw(
    writtenColumns
      .slice(2)
      .map(column => `${column} = excluded.${column}`)
      .join(),
  );

  const encodeRow = (value: Value) => [
    ...mappings.map(({field, codec}) => codec.encode(value[field])),
    ...Object.values(derivedColumns).map(deriveValue => deriveValue(value)),
  ];

  function decodeRow(row: Record<string, SqlValue>): Value {
    const value: Record<PropertyKey, unknown> = type ? {type} : {};
    for (const {field, column, codec} of mappings) {
      value[field] = codec.decode(row[column] ?? null);
    }
    return value as Value;
  }

  const selectRows: Table<Value>['selectRows'] = async (queryable, clauses) =>
    (
      await queryable.queryRows<Record<string, SqlValue>>(
        sql`${selectHead} ${clauses}`,
      )
    ).map(decodeRow);

  return {
    name: raw(name),
    selectRows,
    async findRow(queryable, {ledgerId, id}) {
      const [value] = await selectRows(
        queryable,
        sql`WHERE ledger_id = ${ledgerId} AND id = ${id}`,
      );
      return value;
    },
    findRows: (queryable, keys) =>
      selectRows(queryable, sql`WHERE (ledger_id, id) IN ${selectKeys(keys)}`),
    // `WHERE true` resolves the ambiguity between a join's ON and ON CONFLICT.
    upsertRows: (transaction, values) =>
      transaction.executeStatement(sql`
        ${insertHead} FROM json_each(${JSON.stringify(values.map(encodeRow))}) WHERE true
        ON CONFLICT (ledger_id, id) DO UPDATE SET ${assignments}`),
    deleteRows: (transaction, keys) =>
      transaction.executeStatement(
        sql`DELETE FROM ${raw(name)} WHERE (ledger_id, id) IN ${selectKeys(keys)}`,
      ),
  };
}
