-- One row a user, and none until they change something, so that deciding for a whole group is one lookup by key.
CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  settings jsonb NOT NULL,
  revision integer NOT NULL
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  module text NOT NULL,
  kind text NOT NULL,
  code text NOT NULL,
  params jsonb NOT NULL,
  link text NOT NULL,
  mute_id uuid,
  mentioned boolean NOT NULL,
  once_key text,
  silenced_by text,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, once_key)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id, read_at);
CREATE INDEX ON notifications (created_at);
