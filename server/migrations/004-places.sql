-- An operator's markets and neighbourhoods. Towns are bundled files, and need no table.
CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  area text NOT NULL,
  country text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  search_text text NOT NULL,
  UNIQUE (country, search_text, area)
);

CREATE INDEX places_by_position ON places (lat, lng);

CREATE TABLE wifi_zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Its country, cluster and name, folded: what makes a row of a later import the same zone.
  key text NOT NULL UNIQUE,
  name text NOT NULL,
  cluster_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
