CREATE TABLE claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'board_member', 'imam', 'other')),
  -- Null once the proof has been deleted, 30 days after the decision.
  proof_key uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  decision_reason text,
  decided_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX claims_one_pending_per_place ON claims (place_id) WHERE status = 'pending';
CREATE INDEX ON claims (user_id, created_at DESC, id DESC);
CREATE INDEX ON claims (created_at, id) WHERE status = 'pending';
CREATE INDEX ON claims (decided_at) WHERE proof_key IS NOT NULL;

CREATE INDEX reviews_unanswered_index ON reviews (place_id, created_at DESC, id DESC)
  INCLUDE (user_id) WHERE status = 'visible' AND owner_reply IS NULL;

CREATE TABLE certificates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  issuer text NOT NULL CHECK (char_length(issuer) BETWEEN 1 AND 120),
  valid_until date NOT NULL,
  image_key uuid REFERENCES media ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'verified', 'rejected', 'revoked')),
  decision_reason text,
  decided_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
-- A renewal waits as a pending certificate while the verified one still counts.
CREATE UNIQUE INDEX certificates_one_per_status ON certificates (place_id, status)
  WHERE status IN ('pending', 'verified');
CREATE INDEX ON certificates (place_id);
CREATE INDEX ON certificates (user_id);
CREATE INDEX ON certificates (image_key);
CREATE INDEX ON certificates (created_at, id) WHERE status = 'pending';

CREATE FUNCTION update_certified_until() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE places SET certified_until = (
    SELECT valid_until FROM certificates WHERE place_id = places.id AND status = 'verified'
  )
  WHERE id IN (OLD.place_id, NEW.place_id);
  RETURN NULL;
END $$;

CREATE TRIGGER update_certified_until
  AFTER INSERT OR DELETE OR UPDATE OF place_id, valid_until, status ON certificates
  FOR EACH ROW EXECUTE FUNCTION update_certified_until();

CREATE TABLE menu_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  sort_index integer NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  -- In euros.
  price numeric(6, 2) CHECK (price >= 0),
  note text CHECK (char_length(note) <= 200)
);
CREATE INDEX ON menu_items (place_id, sort_index);

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  valid_from date NOT NULL,
  valid_to date NOT NULL,
  CHECK (valid_from <= valid_to)
);
CREATE INDEX ON offers (place_id);

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  body text NOT NULL CHECK (char_length(body) <= 1000),
  starts_at date NOT NULL,
  -- The last date on which the announcement shows.
  expires_at date NOT NULL,
  CHECK (starts_at <= expires_at)
);
CREATE INDEX ON announcements (place_id);
