CREATE TABLE notification_prefs (
  user_id uuid NOT NULL REFERENCES users,
  module text NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY (user_id, module)
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  module text NOT NULL,
  kind text NOT NULL,
  code text NOT NULL,
  params jsonb NOT NULL,
  link text NOT NULL,
  once_key text,
  silenced_by text,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, once_key)
);
CREATE INDEX ON notifications (user_id, created_at, id);
