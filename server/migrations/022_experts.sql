-- Up Migration

CREATE TABLE experts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('surveyor', 'lawyer', 'architect', 'notary')),
  name text COLLATE "ro-RO-x-icu" NOT NULL,
  county_code text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  -- Identifies an imported row, and its index serves the filtered, ordered list.
  CONSTRAINT experts_identity UNIQUE (type, county_code, name, email)
);

-- Down Migration

DROP TABLE experts;
