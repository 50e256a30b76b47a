import pg from 'pg';

const {INT8, JSON: JSON_TEXT, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp: (text: string) => Date =
  pg.types.getTypeParser(TIMESTAMPTZ);

export const columnTypes = new pg.TypeOverrides();

// A `bigint` holds a version or a size, both far below 2^53.
columnTypes.setTypeParser(INT8, Number);

// `json`, unlike `jsonb`, stays text, so that a pull relays records without parsing them.
columnTypes.setTypeParser(JSON_TEXT, String);

// A `timestamptz` becomes an `Instant`.
columnTypes.setTypeParser(TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);
