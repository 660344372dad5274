CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  line_id uuid NOT NULL REFERENCES lines ON DELETE CASCADE,
  date date NOT NULL,
  depart_at time NOT NULL,
  -- Where the timetable had the trip before a supervisor gave it a new time.
  moved_from timestamp,
  slot timestamp GENERATED ALWAYS AS (coalesce(moved_from, date + depart_at)) STORED,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'running', 'ended', 'cancelled')),
  cancel_reason text,
  started_at timestamptz,
  ends_by timestamptz,
  -- The line's stops as they were at the start.
  stops jsonb,
  progress jsonb,
  shared_by uuid REFERENCES users ON DELETE SET NULL,
  -- New at each start. Only the sharing token that carries it works.
  sharing_id uuid,
  -- Counts the trip's changes, so that the older of two is known.
  revision integer NOT NULL DEFAULT 0,
  UNIQUE (line_id, date, depart_at),
  UNIQUE (line_id, slot)
);
CREATE INDEX ON trips (line_id) WHERE status = 'running';
CREATE INDEX ON trips (shared_by);

CREATE TABLE notices (
  id uuid PRIMARY KEY,
  line_id uuid NOT NULL REFERENCES lines ON DELETE CASCADE,
  trip_id uuid REFERENCES trips ON DELETE SET NULL,
  text text NOT NULL,
  new_time time,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notices (line_id);
CREATE INDEX ON notices (trip_id);
CREATE INDEX ON notices (created_by);

-- A trip's trail: the fixes that moved its bus.
CREATE TABLE trip_fixes (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  taken_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (trip_id, taken_at)
);
CREATE INDEX ON trip_fixes (taken_at);

-- What each finished trip's trail says about its road.
CREATE TABLE trip_summaries (
  trip_id uuid PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
  line_id uuid NOT NULL,
  ended_at timestamptz NOT NULL,
  summary json NOT NULL
);
CREATE INDEX ON trip_summaries (line_id, ended_at);
CREATE INDEX ON trip_summaries (ended_at);
