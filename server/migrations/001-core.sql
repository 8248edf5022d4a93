CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE server_facts (
  name text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE applied_writes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  applied_at timestamptz NOT NULL
);
CREATE INDEX ON applied_writes (applied_at);

CREATE TABLE stored_files (
  key text PRIMARY KEY,
  bytes bigint NOT NULL,
  -- Empty while something refers to the file.
  remove_after timestamptz
);
CREATE INDEX ON stored_files (remove_after) WHERE remove_after IS NOT NULL;
