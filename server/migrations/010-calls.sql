CREATE TABLE calls (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  caller_id uuid NOT NULL REFERENCES users,
  message_id uuid NOT NULL,
  is_video boolean NOT NULL,
  -- Moves with every change, so that a device can tell a late report from a new one.
  rev integer NOT NULL DEFAULT 0,
  started_at timestamptz NOT NULL,
  answered_at timestamptz,
  outcome text CHECK (outcome IN ('completed', 'missed', 'declined', 'busy'))
);
CREATE UNIQUE INDEX calls_one_live_in_a_conversation ON calls (conversation_id) WHERE outcome IS NULL;

CREATE TABLE call_members (
  call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('joined', 'ringing', 'silenced', 'left', 'declined', 'busy', 'missed')),
  -- When the ringing stops, or when someone who has joined counts as gone. Null once they are out of the call.
  expires_at timestamptz,
  seat uuid,
  connection_id text,
  is_muted boolean NOT NULL DEFAULT false,
  has_camera boolean NOT NULL DEFAULT false,
  is_saving boolean NOT NULL DEFAULT false,
  PRIMARY KEY (call_id, user_id)
);
CREATE UNIQUE INDEX call_members_one_line_each ON call_members (user_id) WHERE status IN ('joined', 'ringing');
CREATE INDEX call_members_by_deadline ON call_members (expires_at) WHERE expires_at IS NOT NULL;
