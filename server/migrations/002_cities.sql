-- Up Migration

CREATE EXTENSION IF NOT EXISTS postgis;

-- A city is an administrative unit with a town hall: a commune, town,
-- municipality or Bucharest sector. Imports replace every row, so no foreign
-- key refers to this table.
CREATE TABLE cities (
  siruta text PRIMARY KEY,
  name text NOT NULL,
  county_code text NOT NULL
);

-- Boundaries are subdivided, so that a lookup tests a small polygon.
CREATE TABLE city_boundary_parts (
  siruta text NOT NULL,
  geometry geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX ON city_boundary_parts USING gist (geometry);

-- Down Migration

DROP TABLE city_boundary_parts, cities;
