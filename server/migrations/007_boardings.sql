-- A boarding has its scan's id. It outlives an erased rider or supervisor, without their ids.
CREATE TABLE boardings (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Deferred, because erasing a rider clears this and user_id one after the other.
  subscription_id uuid REFERENCES subscriptions ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  scanned_by uuid REFERENCES users ON DELETE SET NULL,
  scanned_at timestamptz NOT NULL,
  offline boolean NOT NULL,
  UNIQUE (trip_id, user_id)
);
CREATE INDEX ON boardings (user_id);
CREATE INDEX ON boardings (subscription_id);
CREATE INDEX ON boardings (scanned_by);
