-- Local wall-clock times. An Isha that is earlier than Maghrib falls after midnight.
CREATE TABLE mosque_times (
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('start', 'iqama')),
  fajr clock_time,
  sunrise clock_time,
  dhuhr clock_time,
  asr clock_time,
  maghrib clock_time,
  isha clock_time,
  jumuah clock_time,
  PRIMARY KEY (place_id, date, kind)
);
