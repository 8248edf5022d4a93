-- A scope is a conversation, or a user for the notes that belong to none. Each change takes its scope's next rev.
CREATE TABLE task_revs (
  scope_id uuid PRIMARY KEY,
  rev bigint NOT NULL
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  creator_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  assignee_id uuid REFERENCES users,
  due_date date,
  repeat text,
  repeat_from date,
  next_id uuid,
  reminded boolean NOT NULL DEFAULT false,
  done boolean NOT NULL DEFAULT false,
  done_by_id uuid REFERENCES users,
  done_at timestamptz,
  -- Where the chat stood when it was finished. Those who join later do not see it.
  done_seq integer,
  message_id uuid,
  message_seq integer,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  rev bigint NOT NULL
);
CREATE INDEX tasks_by_rev ON tasks (conversation_id, rev, id);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX tasks_by_creator ON tasks (creator_id);
CREATE INDEX tasks_to_remind ON tasks (due_date)
  WHERE NOT reminded AND NOT done AND assignee_id IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX tasks_to_erase ON tasks (deleted_at) WHERE deleted_at IS NOT NULL AND title <> '';

-- One row for each turn of a round. The turns of a repeating round share a series.
CREATE TABLE rounds (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  creator_id uuid NOT NULL REFERENCES users,
  series_id uuid NOT NULL,
  number integer NOT NULL,
  title text NOT NULL,
  amount_minor bigint,
  currency text NOT NULL,
  due_date date,
  repeat text,
  repeat_from date,
  needs_confirmation boolean NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  reminded boolean NOT NULL DEFAULT false,
  nudged_on date,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  rev bigint NOT NULL,
  UNIQUE (series_id, number)
);
CREATE INDEX rounds_by_rev ON rounds (conversation_id, rev, id);
CREATE INDEX rounds_open ON rounds (due_date) WHERE NOT closed AND deleted_at IS NULL;

CREATE TABLE round_shares (
  round_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'missing' CHECK (status IN ('missing', 'waiting', 'paid', 'left')),
  ticked_at timestamptz,
  confirmed_by_id uuid REFERENCES users,
  rev bigint NOT NULL,
  PRIMARY KEY (round_id, user_id)
);
CREATE INDEX round_shares_by_user ON round_shares (user_id);

CREATE TABLE notes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
  text text NOT NULL,
  shared boolean NOT NULL,
  was_shared boolean NOT NULL,
  edited_by_others boolean NOT NULL DEFAULT false,
  conflicted boolean NOT NULL DEFAULT false,
  updated_by_id uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  rev bigint NOT NULL
);
CREATE INDEX notes_by_rev ON notes (conversation_id, rev, id);
CREATE INDEX notes_by_owner ON notes (owner_id, rev);
CREATE INDEX notes_to_erase ON notes (deleted_at) WHERE deleted_at IS NOT NULL AND text <> '';

CREATE INDEX task_cards ON messages ((details #>> '{card,data,id}')) WHERE details #>> '{card,type}' IN ('task', 'round');
