CREATE TABLE stalls (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  category text NOT NULL,
  country text NOT NULL,
  currency text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  landmark text NOT NULL DEFAULT '',
  description text NOT NULL DEFAULT '',
  photo_url text,
  search_text text NOT NULL,
  is_open boolean NOT NULL DEFAULT true,
  -- ISO weekdays, and minutes from midnight in the stall's country. All three are null when it keeps no hours.
  open_days integer[],
  opens_minute integer,
  closes_minute integer,
  offers_pickup boolean NOT NULL DEFAULT true,
  offers_delivery boolean NOT NULL DEFAULT true,
  delivery_fee_minor bigint NOT NULL DEFAULT 0,
  delivery_radius_km double precision,
  accepts_direct boolean NOT NULL DEFAULT true,
  direct_details text NOT NULL DEFAULT '',
  payout_account text NOT NULL DEFAULT '',
  linked_frame_maker_ids uuid[] NOT NULL DEFAULT '{}',
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  -- False while its owner is blocked, and for good once it is removed or the account is deleted.
  is_listed boolean NOT NULL DEFAULT true,
  is_removed boolean NOT NULL DEFAULT false,
  prices_checked_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE products (
  id uuid PRIMARY KEY,
  stall_id uuid NOT NULL REFERENCES stalls,
  position integer NOT NULL,
  title text NOT NULL,
  search_text text NOT NULL,
  price_minor bigint NOT NULL CHECK (price_minor > 0),
  currency text NOT NULL,
  unit text,
  pack_size text,
  description text NOT NULL DEFAULT '',
  -- Null means not counted.
  stock integer CHECK (stock >= 0),
  photo_urls text[] NOT NULL DEFAULT '{}',
  stand_in_url text,
  is_artwork boolean NOT NULL DEFAULT false,
  is_sold_out boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false,
  -- Archived by a moderator, which the seller cannot undo.
  is_removed boolean NOT NULL DEFAULT false,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  promoted_until timestamptz,
  -- Set by a sale, and cleared once the seller has been told.
  ran_low_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON products (stall_id, position);
CREATE INDEX ON products (ran_low_at) WHERE ran_low_at IS NOT NULL;
