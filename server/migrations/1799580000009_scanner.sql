CREATE TABLE products (
  -- Normalized by domain/barcode.js.
  barcode text PRIMARY KEY CHECK (barcode ~ '^[0-9]{8,14}$'),
  name text NOT NULL,
  ingredients_text text NOT NULL CHECK (char_length(ingredients_text) <= 10000),
  source text NOT NULL CHECK (source IN ('database', 'photo'))
);

-- Text read from a label photo. Approval copies it into products with source 'photo'.
CREATE TABLE product_submissions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  barcode text NOT NULL CHECK (barcode ~ '^[0-9]{8,14}$'),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ingredients_text text NOT NULL CHECK (char_length(ingredients_text) BETWEEN 1 AND 10000),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  decided_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, barcode)
);
CREATE INDEX ON product_submissions (created_at, id) WHERE status = 'pending';

CREATE TABLE scans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  barcode text,
  product_name text,
  ingredients_text text NOT NULL,
  items jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON scans (user_id, created_at DESC, id DESC);

-- Separate from scans, so that deleting history does not reset the daily limit.
CREATE TABLE scan_counts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  scan_count integer NOT NULL,
  PRIMARY KEY (user_id, date)
);
