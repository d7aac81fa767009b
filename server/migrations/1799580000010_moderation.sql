CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Records outlive accounts, so a member appears only in these two nullable columns.
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  subject_user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  -- The claim, report or other item that was decided; never a user id.
  item_id uuid,
  place_id uuid REFERENCES places ON DELETE SET NULL,
  reason text NOT NULL CHECK (char_length(reason) <= 500),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON moderation_decisions (created_at DESC, id DESC);
CREATE INDEX ON moderation_decisions (moderator_id);
CREATE INDEX ON moderation_decisions (subject_user_id);
