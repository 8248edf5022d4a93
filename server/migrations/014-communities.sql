CREATE TABLE communities (
  id uuid PRIMARY KEY,
  founder_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  topic text NOT NULL,
  cover_url text,
  search_text text NOT NULL,
  country text,
  time_zone text NOT NULL,
  member_count integer NOT NULL DEFAULT 0,
  -- Taken down by a platform moderator, or left by its last member.
  is_closed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON communities (country, member_count, id) WHERE NOT is_closed;
CREATE INDEX ON communities USING gin (search_text gin_trgm_ops);
CREATE INDEX ON communities (founder_id);

CREATE TABLE community_members (
  community_id uuid NOT NULL REFERENCES communities,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('organizer', 'moderator', 'member', 'removed')),
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (community_id, user_id)
);
CREATE INDEX ON community_members (user_id);
CREATE INDEX ON community_members (community_id, role, joined_at);

-- Threads, their replies and job adverts, which are all approved, reported and removed in the same way.
CREATE TABLE community_entries (
  id uuid PRIMARY KEY,
  community_id uuid NOT NULL REFERENCES communities,
  kind text NOT NULL CHECK (kind IN ('thread', 'reply', 'job')),
  author_id uuid NOT NULL REFERENCES users,
  thread_id uuid REFERENCES community_entries,
  text text NOT NULL,
  title text,
  location text,
  closes_on date,
  -- The end of that day in the community's time zone, or the moment that it was closed early.
  closes_at timestamptz,
  state text NOT NULL CHECK (state IN ('pending', 'published', 'rejected', 'removed')),
  rejection_reason text NOT NULL DEFAULT '',
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX ON community_entries (community_id, kind, created_at, id);
CREATE INDEX ON community_entries (thread_id, created_at, id) WHERE thread_id IS NOT NULL;
CREATE INDEX ON community_entries (author_id);
