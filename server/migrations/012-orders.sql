CREATE TABLE offers (
  id uuid PRIMARY KEY,
  stall_id uuid NOT NULL REFERENCES stalls,
  seller_id uuid NOT NULL REFERENCES users,
  buyer_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  items jsonb NOT NULL,
  currency text NOT NULL,
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('asked', 'open', 'ordered', 'countered', 'declined', 'withdrawn', 'expired')),
  order_id uuid,
  conversation_id uuid NOT NULL,
  card_id uuid,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON offers (buyer_id);
CREATE INDEX ON offers (seller_id);
CREATE INDEX ON offers (expires_at) WHERE status IN ('asked', 'open');

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  buyer_id uuid NOT NULL REFERENCES users,
  -- No foreign keys: checking them would make every sale of a busy stall share-lock the same two rows.
  seller_id uuid NOT NULL,
  stall_id uuid NOT NULL,
  offer_id uuid,
  -- Title, unit and price as they were. `heldQty` is what the line has taken from a counted stock.
  items jsonb NOT NULL,
  currency text NOT NULL,
  delivery_fee_minor bigint NOT NULL,
  total_minor bigint NOT NULL CHECK (total_minor > 0),
  fulfilment text NOT NULL CHECK (fulfilment IN ('pickup', 'delivery')),
  address text,
  landmark text,
  pin jsonb,
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending_payment', 'paid', 'accepted', 'ready', 'completed', 'cancelled')),
  payment_method text NOT NULL CHECK (payment_method IN ('gateway', 'direct')),
  payment_ref text,
  -- The latest attempt, and how it stands.
  attempt_id uuid,
  attempt_count integer NOT NULL DEFAULT 0,
  payment_status text CHECK (payment_status IN ('pending', 'approved', 'declined')),
  -- What the buyer has paid, what is owed back of that, and what the gateway has sent back.
  paid_minor bigint NOT NULL DEFAULT 0,
  refund_minor bigint NOT NULL DEFAULT 0 CHECK (refund_minor <= paid_minor),
  refunded_minor bigint NOT NULL DEFAULT 0 CHECK (refunded_minor <= refund_minor),
  timeline jsonb NOT NULL,
  stars smallint,
  conversation_id uuid,
  card_id uuid,
  -- When it is cancelled or, once accepted, goes to the moderators.
  due_at timestamptz,
  created_at timestamptz NOT NULL,
  -- When the seller was told of it.
  announced_at timestamptz,
  paid_at timestamptz,
  completed_at timestamptz
);
CREATE INDEX ON orders (buyer_id, created_at, id);
CREATE INDEX ON orders (seller_id, created_at, id);
CREATE INDEX ON orders (seller_id, status, created_at, id) WHERE status NOT IN ('completed', 'cancelled');
CREATE INDEX ON orders (seller_id, greatest(announced_at, paid_at)) WHERE announced_at IS NOT NULL;
CREATE INDEX ON orders (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE payment_attempts (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  -- The client's id for the request, so that its retry is not another attempt.
  request_id uuid,
  amount_minor bigint NOT NULL,
  currency text NOT NULL,
  -- `charging` until the gateway has answered the charge at all.
  status text NOT NULL CHECK (status IN ('charging', 'pending', 'approved', 'declined')),
  ref text,
  check_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_attempts (order_id);
CREATE INDEX ON payment_attempts (check_at) WHERE check_at IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  attempt_id uuid NOT NULL REFERENCES payment_attempts,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  tries integer NOT NULL DEFAULT 0,
  -- Null once the gateway has approved it.
  try_at timestamptz,
  ref text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (try_at) WHERE try_at IS NOT NULL;

CREATE TABLE addresses (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  address text NOT NULL,
  landmark text NOT NULL,
  pin jsonb,
  used_at timestamptz NOT NULL,
  UNIQUE (user_id, address)
);

-- The ledger of the demo's gateway. It stays empty under `serve`.
CREATE TABLE stand_in_charges (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL,
  amount_minor bigint NOT NULL,
  status text NOT NULL,
  refunds jsonb NOT NULL DEFAULT '{}'
);
