/**
 * A row of `parks` is in a pack (`pack_version`), in the cache (`cached_at`), or in both. `facts`
 * and `notes` are JSON; the other columns repeat what queries filter and sort on.
 */
export const parkMigrations = [
  `CREATE TABLE parks (
    id TEXT PRIMARY KEY,
    pack_version TEXT,
    cached_at INTEGER,
    viewed_at INTEGER,
    status TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    z REAL NOT NULL,
    country TEXT NOT NULL,
    state_id TEXT,
    city_id INTEGER,
    surface TEXT,
    admission TEXT,
    kid_friendly INTEGER,
    indoor INTEGER,
    lit INTEGER,
    features TEXT,
    sort_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    city_search_text TEXT NOT NULL,
    facts TEXT NOT NULL,
    notes TEXT
  );
  CREATE INDEX parks_by_recency ON parks (cached_at) WHERE cached_at IS NOT NULL;

  CREATE TABLE park_words (word TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE park_marks (
    kind TEXT NOT NULL,
    park_id TEXT NOT NULL,
    PRIMARY KEY (kind, park_id)
  ) WITHOUT ROWID;

  CREATE TABLE packs (
    country TEXT PRIMARY KEY,
    manifest TEXT NOT NULL,
    downloaded_at TEXT NOT NULL
  );

  CREATE TABLE pack_downloads (
    country TEXT PRIMARY KEY,
    manifest TEXT NOT NULL
  );

  CREATE TABLE pack_download_parts (
    country TEXT NOT NULL,
    checksum TEXT NOT NULL,
    parks TEXT,
    PRIMARY KEY (country, checksum)
  );`,
];
