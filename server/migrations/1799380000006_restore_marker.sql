-- One row that holds its own tableoid and xmin. Loading a dump changes those system columns, and not the copy.
CREATE TABLE restore_marker (
  origin text PRIMARY KEY
);

INSERT INTO restore_marker VALUES ('restore_marker'::regclass::oid || '.' || pg_current_xact_id()::xid);
