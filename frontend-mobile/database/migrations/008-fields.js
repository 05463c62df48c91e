import { addFieldColumns } from "@/database/fieldColumns";

export const FIELDS_SCHEMA = [
  "ALTER TABLE bowls RENAME COLUMN position TO row_id",

  // database/outbox.js says what these hold.
  "ALTER TABLE outbox ADD bases TEXT",
  "ALTER TABLE outbox ADD imported_at TEXT",

  "ALTER TABLE pull_cursor RENAME TO sync_progress",
  "ALTER TABLE sync_progress ADD was_reset INTEGER NOT NULL DEFAULT 0",
  "ALTER TABLE sync_progress ADD has_pulled_all INTEGER NOT NULL DEFAULT 0",
  "ALTER TABLE sync_progress ADD last_synced_at TEXT",
  "UPDATE sync_progress SET has_pulled_all = cursor IS NOT NULL",
  "CREATE TABLE cursors_ahead (cursor TEXT PRIMARY KEY) WITHOUT ROWID",

  // The fields whose columns were made from the table of fields.
  "CREATE TABLE added_fields (field TEXT PRIMARY KEY) WITHOUT ROWID",
  // Here as well as at each opening, so that later migrations can use the columns.
  addFieldColumns,
];
