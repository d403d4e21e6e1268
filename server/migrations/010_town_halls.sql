-- Up Migration

-- A request carries a CNP, so it is sent only to a confirmed address.
CREATE TABLE town_halls (
  siruta text PRIMARY KEY,
  email text NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now()
);

-- Users who prepared a request for a city without a confirmed address.
CREATE TABLE town_hall_waiters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  siruta text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- NULL while the user waits; set when the notification is enqueued.
  notified_at timestamptz,
  UNIQUE (siruta, user_id)
);
CREATE INDEX ON town_hall_waiters (user_id);

-- One pending mail to one moderator about an automatically hidden parcel.
CREATE TABLE moderator_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE
);
CREATE INDEX ON moderator_notices (item_id);

-- Down Migration

DROP TABLE moderator_notices, town_hall_waiters, town_halls;
