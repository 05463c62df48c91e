import { addFieldColumns } from "@/database/fieldColumns";

export const FIELDS_SCHEMA = [
  "ALTER TABLE bowls RENAME COLUMN position TO row_id",
  // The fields whose columns were made from the table of fields.
  "CREATE TABLE added_fields (field TEXT PRIMARY KEY) WITHOUT ROWID",
  // Here as well as at each opening, so that later migrations can use the columns.
  addFieldColumns,
];
