CREATE TABLE products (
  -- Normalized by domain/barcode.js.
  barcode text PRIMARY KEY CHECK (barcode ~ '^[0-9]{8,14}$'),
  name text NOT NULL,
  ingredients_text text NOT NULL CHECK (char_length(ingredients_text) <= 10000),
  source text NOT NULL CHECK (source IN ('database', 'photo')),
  -- The ingredient list of a beer or wine does not name its alcohol.
  is_alcoholic boolean NOT NULL DEFAULT false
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
  -- 'community' is an approved submission, and 'photo' the member's own photo.
  source text NOT NULL DEFAULT 'database' CHECK (source IN ('database', 'community', 'photo')),
  -- Both hold reason codes, which are translated when the scan is read.
  items jsonb NOT NULL,
  notes jsonb NOT NULL DEFAULT '[]',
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

-- The AI model's answers. The name is hashed, since a member can type anything into a correction.
CREATE TABLE ingredient_assessments (
  name_hash text NOT NULL,
  language text NOT NULL,
  -- Text from members has its own entries, so it cannot influence the answers for imported products.
  is_ocr_text boolean NOT NULL,
  origin text NOT NULL,
  explanation text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (name_hash, language, is_ocr_text)
);
CREATE INDEX ON ingredient_assessments (created_at);
