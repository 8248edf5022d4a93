CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE providers (
  user_id uuid PRIMARY KEY REFERENCES users,
  verification text NOT NULL DEFAULT 'none',
  rejection_reason text NOT NULL DEFAULT '',
  credential_urls text[] NOT NULL DEFAULT '{}',
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0
);

-- A pin on a sphere of radius 1.
CREATE FUNCTION on_globe(lat double precision, lng double precision) RETURNS double precision[]
  LANGUAGE sql IMMUTABLE RETURN ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)];

CREATE TABLE services (
  id uuid PRIMARY KEY,
  provider_id uuid NOT NULL REFERENCES providers,
  title text NOT NULL,
  category text NOT NULL,
  description text NOT NULL DEFAULT '',
  price_from_minor bigint CHECK (price_from_minor > 0),
  country text NOT NULL,
  currency text NOT NULL,
  -- The exact pin is for its owner. All that others get, the order included, comes from the one on the grid.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  grid_lat double precision NOT NULL,
  grid_lng double precision NOT NULL,
  area text NOT NULL,
  -- The provider's place in the directory: 0 is verified with five stars, and each tenth of a star less adds one.
  standing integer NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  is_listed boolean NOT NULL DEFAULT true,
  promoted_until timestamptz,
  created_at timestamptz NOT NULL,
  spot cube GENERATED ALWAYS AS (cube(on_globe(grid_lat, grid_lng))) STORED,
  -- Standing as a fourth dimension, where one step adds more to the squared distance (5) than crossing the globe (4).
  -- Nearest first is then the directory's whole order, read from one index. It has a thickness because GiST groups
  -- cubes by volume.
  ranked_spot cube GENERATED ALWAYS AS (cube(
    cube(on_globe(grid_lat, grid_lng)), sqrt(5.0::float8 * standing), sqrt(5.0::float8 * standing) + 0.001
  )) STORED
);
CREATE INDEX ON services (provider_id);
CREATE INDEX ON services USING gist (country, ranked_spot) WHERE is_listed;
CREATE INDEX ON services USING gist (country, category, ranked_spot) WHERE is_listed;
CREATE INDEX ON services USING gist (spot) WHERE promoted_until IS NOT NULL;

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  customer_id uuid NOT NULL REFERENCES users,
  provider_id uuid NOT NULL REFERENCES providers,
  service_id uuid NOT NULL REFERENCES services,
  title text NOT NULL,
  note text NOT NULL,
  scheduled_at timestamptz NOT NULL,
  status text NOT NULL,
  stars integer,
  conversation_id uuid NOT NULL,
  card_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON bookings (customer_id, scheduled_at);
CREATE INDEX ON bookings (provider_id, scheduled_at);
