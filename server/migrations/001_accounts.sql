-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- NULL for an account that signs in by link only.
  password_hash text,
  display_name text NOT NULL DEFAULT '',
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  language text NOT NULL DEFAULT 'ro' CHECK (language IN ('ro', 'en')),
  -- Someone opened a link that was mailed to the address.
  email_confirmed_at timestamptz,
  -- The holder of the password and sessions proved that they read that mailbox.
  is_holder_verified boolean NOT NULL DEFAULT false,
  -- The last revision given to one of the user's items or deletions.
  item_revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE deleted_account_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Lets a phone without a valid session learn that its account was deleted.
CREATE TABLE deleted_accounts (
  user_id_hash bytea PRIMARY KEY
);

CREATE TABLE auth_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'confirm_email')),
  email text NOT NULL,
  -- NULL for a sign-in link, which belongs to an address and not to an account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  language text NOT NULL,
  -- NULL until the mail job generates the token.
  token_hash bytea UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_links (email);
CREATE INDEX ON auth_links (user_id);

-- The layout that rate-limiter-flexible requires; "expire" is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, auth_links, deleted_accounts, deleted_account_tokens, sessions, users;
