-- Remembers that a member deleted a hidden review, so that posting it again does not unhide it.
CREATE TABLE deleted_hidden_reviews (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  hidden_reason text,
  PRIMARY KEY (user_id, place_id)
);
