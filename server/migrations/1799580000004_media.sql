CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null only for a certificate image whose uploader deleted the account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  purpose text NOT NULL CHECK (purpose IN ('photo', 'proof', 'certificate')),
  content_type text NOT NULL CHECK (content_type IN ('image/jpeg', 'application/pdf')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (user_id);

-- Files are removed only after their row is gone, so that no record points to a missing file.
CREATE TABLE media_deletions (
  key uuid PRIMARY KEY,
  -- Set while an upload writes its files: if it never commits, they are removed after this time.
  deferred_until timestamptz
);

CREATE FUNCTION queue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_deletions (key) VALUES (OLD.key) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_media_deletion AFTER DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION queue_media_deletion();
