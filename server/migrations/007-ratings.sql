CREATE TABLE ratings (
  id uuid PRIMARY KEY,
  source_type text NOT NULL,
  source_id uuid NOT NULL UNIQUE,
  rater_id uuid NOT NULL REFERENCES users,
  -- The seller or provider, who may reply.
  owner_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  reply text,
  replied_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON ratings (target_id, created_at, id) INCLUDE (stars);
CREATE INDEX ON ratings (rater_id);

-- A product's stars are shown with the comment and the reply of the rating that they came with.
CREATE TABLE product_ratings (
  id uuid NOT NULL REFERENCES ratings,
  target_id uuid NOT NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, target_id)
);
CREATE INDEX ON product_ratings (target_id, created_at, id) INCLUDE (stars);
