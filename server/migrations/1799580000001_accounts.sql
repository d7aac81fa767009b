CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null when an identity provider gave no verified address.
  email text UNIQUE CHECK (email = lower(email)),
  -- Null until the new member has chosen a name and accepted the terms.
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  terms_accepted_at timestamptz,
  locale text NOT NULL DEFAULT 'en' CHECK (locale ~ '^[a-z]{2}$'),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'owner', 'moderator')),
  suspended_at timestamptz,
  suspension_reason text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (created_at) WHERE display_name IS NULL;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- Codes belong to an address, which need not have an account yet.
CREATE TABLE email_codes (
  code_hash bytea PRIMARY KEY,
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'deletion')),
  locale text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (email);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  -- The `sub` claim, which stays the same when the address changes.
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's token, kept only to revoke it. It is useless without APPLE_PRIVATE_KEY.
  refresh_token text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- Tokens of deleted accounts wait here until Apple answers, so an outage never blocks a deletion.
CREATE TABLE apple_token_revocations (refresh_token text PRIMARY KEY);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  operation text NOT NULL,
  key uuid NOT NULL,
  resource_id uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, operation, key)
);

-- rate-limiter-flexible dictates these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
