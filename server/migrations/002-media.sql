CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  purpose text NOT NULL,
  kind text NOT NULL,
  file_key text NOT NULL,
  content_type text NOT NULL,
  bytes bigint NOT NULL,
  thumbnail_bytes integer,
  details jsonb NOT NULL,
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id, created_at);
CREATE INDEX ON media (created_at) WHERE NOT is_attached;
