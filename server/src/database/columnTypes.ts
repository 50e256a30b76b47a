import pg from 'pg';

const {INT8, JSONB, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp: (text: string) => Date =
  pg.types.getTypeParser(TIMESTAMPTZ);

export const columnTypes = new pg.TypeOverrides();

// A `bigint` holds a version or a size, both far below 2^53.
columnTypes.setTypeParser(INT8, Number);

// `jsonb`, unlike `json`, stays text, so that a pull relays records without parsing them.
columnTypes.setTypeParser(JSONB, String);

// A `timestamptz` becomes an `Instant`.
columnTypes.setTypeParser(TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);
