-- Up Migration

CREATE TABLE items (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL,
  write_id uuid NOT NULL,
  -- The write that supplied the content. It differs from write_id after the
  -- server made the item private to resolve a conflict.
  content_write_id uuid NOT NULL,
  conflict_of_id uuid,
  kind text NOT NULL CHECK (kind IN ('point', 'parcel')),
  name text NOT NULL,
  note text NOT NULL,
  land_use text,
  owner_names text,
  block_number text,
  plot_number text,
  cadastral_number text,
  deed_area_m2 double precision,
  vertices jsonb NOT NULL,
  vertex_count integer GENERATED ALWAYS AS (jsonb_array_length(vertices)) STORED,
  geometry geometry(Geometry, 4326) NOT NULL,
  area_m2 double precision,
  perimeter_m double precision,
  county_code text,
  city_name text,
  siruta text,
  is_city_picked boolean NOT NULL DEFAULT false,
  visibility text NOT NULL CHECK (visibility IN ('private', 'public')),
  hidden boolean NOT NULL DEFAULT false,
  hidden_reason text CHECK (hidden_reason IN ('reports', 'moderator')),
  updated_at timestamptz NOT NULL,
  CHECK (kind = 'parcel' OR visibility = 'private')
);
CREATE INDEX ON items (owner_id, revision);

CREATE TABLE item_deletions (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL,
  deleted_at timestamptz NOT NULL,
  -- Passed on when a late edit restores or copies the item.
  hidden_reason text
);
CREATE INDEX ON item_deletions (owner_id, revision);

-- Every write ID already processed, so that a repeated or delayed request changes nothing.
CREATE TABLE item_writes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL,
  write_id uuid NOT NULL,
  PRIMARY KEY (owner_id, item_id, write_id)
);

-- Down Migration

DROP TABLE item_writes, item_deletions, items;
