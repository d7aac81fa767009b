CREATE TABLE cities (
  -- The GeoNames id.
  id integer PRIMARY KEY,
  name text NOT NULL,
  name_ar text,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  population integer NOT NULL DEFAULT 0 CHECK (population >= 0),
  -- A part of a larger city. Users can pick it, but places belong to the larger city.
  is_district boolean NOT NULL DEFAULT false,
  -- Set for a district, and for a town that shares its name with another in its country.
  nearby_city_name text,

  -- Derived from all of the city's names by src/cities/cityWrites.js.
  name_keys text[] NOT NULL DEFAULT '{}',
  search_keys tsvector NOT NULL DEFAULT '',

  -- The number of active places, maintained by triggers on places.
  place_count integer NOT NULL DEFAULT 0 CHECK (place_count >= 0)
);
CREATE INDEX ON cities (lat, lng);
CREATE INDEX ON cities USING gin (search_keys);
CREATE INDEX cities_rank_index ON cities (place_count DESC, population DESC, id) WHERE NOT is_district;
