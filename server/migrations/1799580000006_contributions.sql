CREATE TABLE halal_confirmations (
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (place_id, user_id)
);
CREATE INDEX ON halal_confirmations (user_id);

-- The triggers run once a statement, so that a merge does not rewrite a place for each row.
CREATE FUNCTION update_confirmation_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    UPDATE places SET confirmation_count = confirmation_count - row_count
    FROM (SELECT place_id, count(*) AS row_count FROM old_rows GROUP BY place_id) AS removed
    WHERE id = place_id;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    UPDATE places SET confirmation_count = confirmation_count + row_count
    FROM (SELECT place_id, count(*) AS row_count FROM new_rows GROUP BY place_id) AS added
    WHERE id = place_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_confirmations AFTER INSERT ON halal_confirmations
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_confirmation_counts();
CREATE TRIGGER count_updated_confirmations AFTER UPDATE ON halal_confirmations
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_confirmation_counts();
CREATE TRIGGER count_deleted_confirmations AFTER DELETE ON halal_confirmations
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_confirmation_counts();

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL
    CHECK (reason IN ('closed', 'wrong_hours', 'wrong_location', 'not_halal', 'other')),
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 500),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved', 'rejected')),
  decision_reason text,
  decided_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_one_open_per_member ON reports (place_id, reason, user_id)
  WHERE status = 'open';
CREATE INDEX ON reports (user_id, created_at DESC, id DESC);

-- Places that three members report as closed. A member has one open report per place and reason.
CREATE VIEW places_flagged_as_closed AS
  SELECT place_id FROM reports WHERE status = 'open' AND reason = 'closed'
  GROUP BY place_id HAVING count(user_id) >= 3;

CREATE TABLE suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  category place_category NOT NULL,
  address text NOT NULL CHECK (char_length(address) BETWEEN 1 AND 200),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  phone text CHECK (char_length(phone) <= 30),
  website text CHECK (char_length(website) <= 300 AND website ~* '^https?://'),
  languages text[] NOT NULL DEFAULT '{}',
  facilities text[] NOT NULL DEFAULT '{}',
  note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 500),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  -- The place that approval created.
  place_id uuid REFERENCES places ON DELETE SET NULL,
  decision_reason text,
  decided_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON suggestions (user_id, created_at DESC, id DESC);
CREATE INDEX ON suggestions (created_at, id) WHERE status = 'pending';

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, place_id)
);
CREATE INDEX ON favourites (place_id);
