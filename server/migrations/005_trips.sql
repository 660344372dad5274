CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  line_id uuid NOT NULL REFERENCES lines ON DELETE CASCADE,
  date date NOT NULL,
  depart_at time NOT NULL,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'running', 'ended', 'cancelled')),
  started_at timestamptz,
  UNIQUE (line_id, date, depart_at)
);
