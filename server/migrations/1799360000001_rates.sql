CREATE TABLE rate_sets (
  date date PRIMARY KEY,
  -- CNY per one unit of each currency, as decimal strings.
  rates jsonb NOT NULL,
  fetched_at timestamptz NOT NULL
);
