export const outboxMigrations = [
  `
  CREATE TABLE outbox_sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    park_json TEXT NOT NULL,
    started_at TEXT NOT NULL,
    -- Null once the server has accepted the check-in.
    position_json TEXT,
    status TEXT NOT NULL CHECK (status IN ('active', 'ended', 'expired', 'discarded')),
    ended_at TEXT,
    details_json TEXT NOT NULL,
    visit_number INTEGER,
    refusal_json TEXT
  );
  CREATE UNIQUE INDEX outbox_sessions_active ON outbox_sessions (user_id)
    WHERE status = 'active' AND refusal_json IS NULL;

  CREATE TABLE outbox_photos (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    park_id TEXT NOT NULL,
    session_id TEXT,
    refusal_json TEXT
  );
  `,
  'ALTER TABLE outbox_photos ADD COLUMN is_discarded INTEGER NOT NULL DEFAULT 0',
];
