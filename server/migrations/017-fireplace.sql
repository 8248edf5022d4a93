CREATE TABLE channels (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  is_listed boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);

CREATE TABLE channel_follows (
  user_id uuid NOT NULL REFERENCES users,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  PRIMARY KEY (user_id, channel_id)
);
CREATE INDEX ON channel_follows (channel_id);

CREATE TABLE videos (
  id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  thumb_url text,
  status text NOT NULL CHECK (status IN ('processing', 'visible', 'hidden', 'failed', 'removed')),
  failure jsonb,
  -- The upload, in media. Its file goes once the video leaves `processing`.
  source_id uuid UNIQUE,
  tries integer NOT NULL DEFAULT 0,
  claimed_until timestamptz,
  duration_sec integer,
  -- { quality: { key, bytes } }
  renditions jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON videos (created_at, id) WHERE status = 'visible';
CREATE INDEX ON videos (channel_id, created_at, id);
CREATE INDEX ON videos (uploader_id, created_at, id);
CREATE INDEX ON videos (created_at) WHERE status = 'processing';

CREATE TABLE events (
  id uuid PRIMARY KEY,
  organizer_id uuid NOT NULL REFERENCES users,
  country text NOT NULL,
  title text NOT NULL,
  starts_at timestamptz NOT NULL,
  place text NOT NULL,
  video_id uuid REFERENCES videos ON DELETE SET NULL,
  stall_id uuid REFERENCES stalls ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'cancelled', 'removed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON events (country, starts_at, id);
CREATE INDEX ON events (organizer_id);
