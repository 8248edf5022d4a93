CREATE TABLE moderation_items (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('report', 'approval')),
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  -- The community whose organizers may judge it; with none, it is for platform moderators alone.
  scope_id uuid,
  -- Those whose own case it is, the author first.
  party_ids uuid[] NOT NULL,
  preview jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected', 'withdrawn')),
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  decided_at timestamptz
);
CREATE UNIQUE INDEX ON moderation_items (target_type, target_id, kind) WHERE status = 'open';
CREATE INDEX ON moderation_items (target_id);
CREATE INDEX ON moderation_items (scope_id) WHERE status = 'open';
CREATE INDEX ON moderation_items (created_at, id) WHERE status = 'open';

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users,
  item_id uuid NOT NULL REFERENCES moderation_items,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'upheld', 'dismissed')),
  created_at timestamptz NOT NULL,
  UNIQUE (reporter_id, target_type, target_id)
);
CREATE INDEX ON reports (item_id);
CREATE INDEX ON reports (reporter_id, created_at, id);

CREATE TABLE moderation_log (
  id uuid PRIMARY KEY,
  actor_id uuid REFERENCES users,
  action text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  scope_id uuid,
  author_id uuid REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON moderation_log (created_at, id);
CREATE INDEX ON moderation_log (scope_id, created_at, id);

CREATE INDEX ON users (id) WHERE 'moderator' = ANY (roles);

-- The last hour's posting in every module. It outlives a deleted post, which still counts.
CREATE TABLE postings (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('post', 'reply')),
  text_hash text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON postings (author_id, kind, created_at);
CREATE INDEX ON postings (text_hash, created_at);
