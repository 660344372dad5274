CREATE TABLE lines (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  governorate_id uuid NOT NULL REFERENCES governorates,
  name text NOT NULL,
  direction text NOT NULL CHECK (direction IN ('to_site', 'from_site')),
  number integer NOT NULL,
  color text NOT NULL,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON lines (org_id, governorate_id);

CREATE TABLE line_supervisors (
  line_id uuid NOT NULL REFERENCES lines ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (line_id, user_id)
);
CREATE INDEX ON line_supervisors (user_id);

CREATE TABLE stops (
  id uuid PRIMARY KEY,
  line_id uuid NOT NULL REFERENCES lines ON DELETE CASCADE,
  "order" integer NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  scheduled_offset_min integer NOT NULL,
  UNIQUE (line_id, "order") DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE plans (
  id uuid PRIMARY KEY,
  line_id uuid NOT NULL REFERENCES lines ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('monthly', 'semester')),
  price numeric(9, 2) NOT NULL,
  currency text NOT NULL,
  duration_days integer NOT NULL
);
CREATE INDEX ON plans (line_id);

-- Who runs a line: its supervisors, and its organization's admins.
CREATE VIEW line_staff AS
  SELECT line_id, user_id FROM line_supervisors
  UNION
  SELECT lines.id, users.id FROM lines JOIN users USING (org_id) WHERE role = 'admin';

-- What other records carry of their line.
CREATE VIEW line_badges AS
  SELECT id AS line_id, json_build_object(
    'id', id, 'name', name, 'number', number, 'color', color, 'direction', direction
  ) AS line
  FROM lines;
