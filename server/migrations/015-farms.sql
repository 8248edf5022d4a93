CREATE TABLE farms (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  produce text[] NOT NULL,
  search_text text NOT NULL,
  -- The exact pin is for its owner. All that others get, the order included, comes from the one on the grid.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  grid_lat double precision NOT NULL,
  grid_lng double precision NOT NULL,
  area text NOT NULL,
  is_listed boolean NOT NULL DEFAULT true,
  promoted_produce text,
  promoted_until timestamptz,
  created_at timestamptz NOT NULL,
  search tsvector GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED,
  spot cube GENERATED ALWAYS AS (cube(on_globe(grid_lat, grid_lng))) STORED
);
CREATE INDEX ON farms (owner_id);
CREATE INDEX ON farms USING gist (spot) WHERE is_listed;
CREATE INDEX ON farms USING gist (spot) WHERE promoted_until IS NOT NULL;
CREATE INDEX ON farms USING gin (search) WITH (gin_pending_list_limit = 64);
