CREATE TABLE cities (
  -- The GeoNames id.
  id integer PRIMARY KEY,
  name text NOT NULL,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  population integer NOT NULL DEFAULT 0 CHECK (population >= 0)
);
