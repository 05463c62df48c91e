export const BOWLS_SCHEMA = [
  // `position` rises with eaten_at, so "newest first" is the table's own order.
  // shop_key and local_day are derived from the columns beside them.
  `CREATE TABLE bowls (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    shop_name TEXT NOT NULL,
    shop_key TEXT NOT NULL,
    soup_type TEXT NOT NULL,
    soup_tags TEXT NOT NULL,
    stars INTEGER NOT NULL,
    is_favorite INTEGER NOT NULL,
    eaten_at TEXT NOT NULL,
    eaten_offset INTEGER,
    local_day TEXT NOT NULL,
    lat REAL,
    lng REAL,
    place_id TEXT,
    photo_key TEXT,
    filter TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    edited_at TEXT NOT NULL,
    memo TEXT NOT NULL
  )`,
  "CREATE INDEX bowls_by_shop ON bowls (shop_key) WHERE deleted_at IS NULL",
  "CREATE INDEX bowls_by_day ON bowls (local_day, soup_type) WHERE deleted_at IS NULL",
  "CREATE INDEX bowls_by_place ON bowls (lat, lng, shop_key) WHERE deleted_at IS NULL AND lat IS NOT NULL",
  "CREATE INDEX bowls_unsynced ON bowls (sync_state) WHERE sync_state <> 'synced'",
];
