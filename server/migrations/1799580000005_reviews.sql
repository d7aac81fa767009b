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

-- The triggers run once a statement, so that a merge does not rewrite a place for each review.
CREATE FUNCTION update_place_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added reviews[];
  removed reviews[];
BEGIN
  IF TG_OP <> 'DELETE' THEN added := ARRAY(SELECT new_reviews::reviews FROM new_reviews); END IF;
  IF TG_OP <> 'INSERT' THEN removed := ARRAY(SELECT old_reviews::reviews FROM old_reviews); END IF;

  UPDATE places
  SET review_count = review_count + count_change, rating_sum = rating_sum + rating_change
  FROM (
    SELECT place_id, sum(sign) AS count_change, sum(sign * rating) AS rating_change
    FROM (SELECT *, 1 AS sign FROM unnest(added) UNION ALL SELECT *, -1 FROM unnest(removed)) AS changed
    WHERE status = 'visible' GROUP BY place_id
  ) AS changes
  WHERE id = place_id AND (count_change <> 0 OR rating_change <> 0);
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_reviews AFTER INSERT ON reviews
  REFERENCING NEW TABLE AS new_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION update_place_ratings();
CREATE TRIGGER count_updated_reviews AFTER UPDATE ON reviews
  REFERENCING OLD TABLE AS old_reviews NEW TABLE AS new_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION update_place_ratings();
CREATE TRIGGER count_deleted_reviews AFTER DELETE ON reviews
  REFERENCING OLD TABLE AS old_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION update_place_ratings();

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
