CREATE TABLE inbox_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  -- Both are { ar, en }, so that the inbox follows a change of language.
  title jsonb NOT NULL,
  body jsonb NOT NULL,
  data jsonb NOT NULL,
  once_key text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz,
  read_at timestamptz,
  UNIQUE (user_id, kind, once_key)
);
CREATE INDEX ON inbox_items (user_id, serial);
CREATE INDEX ON inbox_items (user_id, serial) WHERE read_at IS NULL;
CREATE INDEX ON inbox_items (created_at);
