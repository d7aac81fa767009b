CREATE EXTENSION IF NOT EXISTS cube;

CREATE TYPE place_category AS ENUM (
  'mosque', 'restaurant', 'bakery', 'butcher', 'supermarket',
  'barber', 'doctor', 'lawyer', 'translator', 'arabic_school'
);

CREATE DOMAIN clock_time AS text CHECK (VALUE ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');

CREATE TABLE places (
  id uuid PRIMARY KEY,
  name text CHECK (char_length(name) BETWEEN 1 AND 120),
  name_ar text CHECK (char_length(name_ar) BETWEEN 1 AND 120),
  category place_category NOT NULL,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  city_id integer REFERENCES cities,
  city text NOT NULL,
  address text NOT NULL CHECK (char_length(address) <= 200),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  phone text CHECK (char_length(phone) <= 30),
  website text CHECK (char_length(website) <= 300 AND website ~* '^https?://'),
  languages text[] NOT NULL,
  facilities text[] NOT NULL,
  hours jsonb CHECK (jsonb_typeof(hours) = 'object'),
  -- What the source says: 'only' is fully halal, 'options' has halal options.
  halal_listing text CHECK (halal_listing IN ('only', 'options')),
  source text NOT NULL CHECK (source IN ('openstreetmap', 'community')),
  -- The fields that an owner or moderator changed, which an import must leave alone.
  edited_fields text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'closed', 'hidden')),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  merged_into_id uuid REFERENCES places,
  jumuah_times text[] NOT NULL DEFAULT '{}' CHECK (cardinality(jumuah_times) <= 3),
  iqama_rules jsonb NOT NULL DEFAULT '{}',
  -- Incremented by every edit, so that a save from a stale copy can be refused.
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL,

  -- Derived with the domain rules by src/places/placeWrites.js.
  position cube NOT NULL,
  open_minutes int4multirange,
  filter_keys tsvector NOT NULL,
  search_keys tsvector NOT NULL,

  -- Maintained by triggers on reviews, halal_confirmations and certificates.
  review_count integer NOT NULL DEFAULT 0 CHECK (review_count >= 0),
  rating_sum integer NOT NULL DEFAULT 0 CHECK (rating_sum >= 0),
  confirmation_count integer NOT NULL DEFAULT 0 CHECK (confirmation_count >= 0),
  certified_until date,

  CONSTRAINT places_name_required CHECK (name IS NOT NULL OR category = 'mosque'),
  CONSTRAINT places_merged_is_hidden CHECK (merged_into_id IS NULL OR status = 'hidden')
);
CREATE INDEX places_position_index ON places
  USING gist (position, filter_keys tsvector_ops (siglen = 32)) WHERE status = 'active';
CREATE INDEX ON places (city_id) WHERE status = 'active';
CREATE INDEX ON places (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX ON places (merged_into_id) WHERE merged_into_id IS NOT NULL;

-- One place can have several elements, such as a mosque mapped as both a node and a building.
CREATE TABLE place_osm_elements (
  -- For example 'node/29040731'.
  osm_id text PRIMARY KEY,
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE
);
CREATE INDEX ON place_osm_elements (place_id);
