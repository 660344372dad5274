CREATE TABLE subscriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  line_id uuid NOT NULL REFERENCES lines,
  plan_id uuid NOT NULL REFERENCES plans,
  pickup_stop_id uuid NOT NULL REFERENCES stops,
  drop_stop_id uuid NOT NULL REFERENCES stops,
  status text NOT NULL DEFAULT 'pending_payment' CHECK (
    status IN ('pending_payment', 'pending_review', 'active', 'rejected', 'expired', 'cancelled')
  ),
  start_at date,
  end_at date,
  pass_token text,
  -- The key that checks pass_token.
  pass_public_key text,
  -- The plan's terms when the rider asked for a period. They hold until its approval or expiry.
  quoted_price numeric(9, 2),
  quoted_currency text,
  quoted_days integer,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_open_subscription ON subscriptions (line_id, user_id)
  WHERE status IN ('pending_payment', 'pending_review', 'active');
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (line_id, end_at);
CREATE INDEX ON subscriptions (plan_id);
CREATE INDEX ON subscriptions (pickup_stop_id);
CREATE INDEX ON subscriptions (drop_stop_id);
CREATE INDEX ON subscriptions (end_at) WHERE status = 'active';

CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  subscription_id uuid NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
  amount numeric(9, 2) NOT NULL,
  reference text NOT NULL,
  amount_due numeric(9, 2) NOT NULL,
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reason text,
  reviewed_by uuid REFERENCES users ON DELETE SET NULL,
  uploaded_at timestamptz NOT NULL,
  -- The days that it paid for, once approved.
  period_start date,
  period_end date
);
CREATE UNIQUE INDEX one_pending_receipt ON receipts (subscription_id) WHERE status = 'pending';
CREATE INDEX ON receipts (subscription_id);
CREATE INDEX ON receipts (serial) WHERE status = 'pending';
CREATE INDEX ON receipts (reviewed_by);

CREATE TABLE receipt_images (
  receipt_id uuid PRIMARY KEY REFERENCES receipts ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

-- A subscription's status on a day, whether or not the expiry job has stored it yet. One that ends
-- while its renewal is under review goes on waiting for that review.
CREATE FUNCTION status_on(subscription subscriptions, today date) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN subscription.status <> 'active' OR subscription.end_at >= today THEN subscription.status
    WHEN EXISTS (
      SELECT FROM receipts WHERE subscription_id = subscription.id AND status = 'pending'
    ) THEN 'pending_review'
    ELSE 'expired'
  END
$$;
