CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL UNIQUE,
  type text NOT NULL CHECK (type IN ('university', 'company')),
  time_zone text NOT NULL,
  payment_note text NOT NULL DEFAULT ''
);

CREATE TABLE governorates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  name_ar text NOT NULL,
  name_en text NOT NULL
);

-- Erasing a person deletes this row, so every reference to it cascades or becomes null.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  phone text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('rider', 'supervisor', 'admin')),
  rider_type text NOT NULL CHECK (rider_type IN ('student', 'employee')),
  governorate_id uuid REFERENCES governorates,
  locale text NOT NULL CHECK (locale IN ('ar', 'en')),
  account_code text NOT NULL,
  bus_alert_minutes integer NOT NULL DEFAULT 5,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (org_id) WHERE role = 'admin';
CREATE INDEX ON users (org_id) WHERE deletion_requested_at IS NOT NULL;
