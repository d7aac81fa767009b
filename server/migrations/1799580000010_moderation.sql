CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Records outlive accounts, so a member appears only in these two nullable columns.
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  subject_user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  -- The claim, report or other item that was decided; never a user id.
  item_id uuid,
  -- What the place does not say: a barcode, a report's reason, or a suggestion's or duplicate's name.
  item_label text,
  place_id uuid REFERENCES places ON DELETE SET NULL,
  reason text NOT NULL CHECK (char_length(reason) <= 500),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON moderation_decisions (created_at DESC, id DESC);
CREATE INDEX ON moderation_decisions (place_id, created_at DESC, id DESC);
CREATE INDEX ON moderation_decisions (moderator_id);
CREATE INDEX ON moderation_decisions (subject_user_id);

CREATE INDEX reports_queue_index ON reports (place_id, reason, created_at, id) WHERE status = 'open';
CREATE INDEX content_flags_queue_index ON content_flags (review_id, photo_id, created_at, id)
  WHERE status = 'open';
CREATE INDEX claims_place_index ON claims (place_id);
CREATE INDEX suggestions_place_index ON suggestions (place_id) WHERE place_id IS NOT NULL;
CREATE INDEX reports_place_index ON reports (place_id);
CREATE INDEX product_submissions_barcode_index
  ON product_submissions (barcode, md5(ingredients_text));
CREATE INDEX users_suspended_index ON users (suspended_at DESC, id DESC)
  WHERE suspended_at IS NOT NULL;
CREATE INDEX places_unlisted_index ON places (updated_at DESC, id DESC)
  WHERE status <> 'active' AND merged_into_id IS NULL;
