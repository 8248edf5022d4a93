CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  -- Set on a reply.
  parent_id uuid REFERENCES posts,
  country text NOT NULL,
  text text NOT NULL,
  image_url text,
  tags text[] NOT NULL DEFAULT '{}',
  product_ids uuid[] NOT NULL DEFAULT '{}',
  -- A removed post keeps its row, empty, so that a late retry does not bring it back.
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'removed')),
  -- Visible, and by an author who is not blocked.
  is_public boolean NOT NULL DEFAULT true,
  like_count integer NOT NULL DEFAULT 0,
  reply_count integer NOT NULL DEFAULT 0,
  -- Likes from others, and each other person who replied.
  score integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON posts (country, created_at, id) WHERE is_public AND parent_id IS NULL;
CREATE INDEX ON posts (country, created_at) INCLUDE (score, id) WHERE is_public AND parent_id IS NULL AND score > 0;
CREATE INDEX ON posts (parent_id, created_at, id) WHERE parent_id IS NOT NULL;
CREATE INDEX ON posts (author_id, created_at, id);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

-- Only public posts are here, and no replies.
CREATE TABLE post_tags (
  post_id uuid NOT NULL REFERENCES posts,
  key text NOT NULL,
  tag text NOT NULL,
  country text NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (post_id, key)
);
CREATE INDEX ON post_tags (country, key, created_at, post_id) INCLUDE (author_id);

CREATE TABLE trending_tags (
  country text NOT NULL,
  key text NOT NULL,
  -- As it was written when it began to trend.
  tag text NOT NULL,
  author_count integer NOT NULL,
  first_used_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  PRIMARY KEY (country, key)
);
CREATE INDEX ON trending_tags (country, author_count, last_used_at);
CREATE INDEX ON trending_tags (first_used_at);
