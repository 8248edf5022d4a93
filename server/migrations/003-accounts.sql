CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_id text NOT NULL,
  phone text UNIQUE,
  email text UNIQUE,
  name text NOT NULL DEFAULT '',
  photo_url text,
  country text,
  language text NOT NULL,
  roles text[] NOT NULL DEFAULT '{member}',
  is_findable boolean NOT NULL DEFAULT true,
  is_blocked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON users (created_at, id) WHERE is_blocked;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  device text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  recipient text PRIMARY KEY,
  salt text NOT NULL,
  code_hash text NOT NULL,
  request_id uuid,
  created_at timestamptz NOT NULL,
  tries integer NOT NULL,
  used_at timestamptz,
  used_by_hash text
);

CREATE TABLE personal_blocks (
  user_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX ON personal_blocks (blocked_id);
