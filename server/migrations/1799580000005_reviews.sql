CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rating smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL CHECK (char_length(text) BETWEEN 10 AND 1000),
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
  hidden_reason text,
  owner_reply text CHECK (char_length(owner_reply) BETWEEN 1 AND 1000),
  reply_at timestamptz,
  reply_user_id uuid REFERENCES users ON DELETE SET NULL,
  edited_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, place_id),
  CHECK ((owner_reply IS NULL) = (reply_at IS NULL))
);
CREATE INDEX ON reviews (place_id, created_at DESC, id DESC);
CREATE INDEX ON reviews (user_id, created_at DESC, id DESC);
CREATE INDEX ON reviews (reply_user_id) WHERE reply_user_id IS NOT NULL;

CREATE FUNCTION update_place_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'visible' THEN
    UPDATE places SET review_count = review_count - 1, rating_sum = rating_sum - OLD.rating
    WHERE id = OLD.place_id;
  END IF;
  IF NEW.status = 'visible' THEN
    UPDATE places SET review_count = review_count + 1, rating_sum = rating_sum + NEW.rating
    WHERE id = NEW.place_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_place_rating
  AFTER INSERT OR DELETE OR UPDATE OF place_id, rating, status ON reviews
  FOR EACH ROW EXECUTE FUNCTION update_place_rating();

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  -- The order within the review.
  sort_index smallint NOT NULL DEFAULT 0,
  key uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'visible', 'hidden')),
  hidden_reason text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON photos (place_id, created_at DESC, id DESC);
CREATE INDEX ON photos (user_id);
CREATE INDEX ON photos (review_id);
CREATE INDEX ON photos (created_at, id) WHERE status = 'pending';

CREATE TABLE content_flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  photo_id uuid REFERENCES photos ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL CHECK (reason IN ('offensive', 'spam', 'privacy', 'other')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved', 'rejected')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(review_id, photo_id) = 1),
  UNIQUE (review_id, user_id),
  UNIQUE (photo_id, user_id)
);
CREATE INDEX ON content_flags (user_id);
CREATE INDEX ON content_flags (created_at, id) WHERE status = 'open';

CREATE TABLE user_blocks (
  -- The API names a block by this id, so that it never reveals the blocked member's id.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON user_blocks (blocked_user_id);
