export const FIELDS_SCHEMA = ["ALTER TABLE bowls RENAME COLUMN position TO row_id"];
