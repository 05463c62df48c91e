// The columns of `bowls` follow the table of fields, so a new field needs no migration.
import { CONTENT_FIELDS, FIELDS, ORIGINAL_FIELDS } from "@ramen-log/domain/records/fields";
import difference from "lodash/difference";

import { columnOf } from "@/database/jsonRows";
import { pullEverythingAgain } from "@/database/syncState";
import { NewerDataError } from "@/utils/errors";

const SQL_TYPES = {
  text: "TEXT",
  list: "TEXT",
  integer: "INTEGER",
  boolean: "INTEGER",
  real: "REAL",
};

const addColumn = async (tx, field) => {
  const [{ literal }] = await tx.query("SELECT quote(? ->> '$') AS literal", [
    JSON.stringify(FIELDS[field].default),
  ]);
  await tx.query(
    `ALTER TABLE bowls ADD ${columnOf(field)} ${SQL_TYPES[FIELDS[field].type]} DEFAULT ${literal}`,
  );
  await tx.query("INSERT INTO added_fields VALUES (?)", [field]);
};

const stamps = (fields, column) =>
  `json_object(${fields.map((field) => `'${field}', ${column}`).join(", ")})`;

// An added default is as old as its bowl, so it loses to any value that the server holds.
const stampAsUnedited = (tx, held, added) =>
  tx.query(
    `UPDATE bowls SET edited_at = json_patch(
       coalesce(nullif(edited_at, ''), ${stamps(held, "updated_at")}), ${stamps(added, "created_at")}
     ) WHERE edited_at <> '' OR created_at <> updated_at`,
  );

export const addFieldColumns = async (tx) => {
  const rows = await tx.query("SELECT field FROM added_fields");
  const held = [...ORIGINAL_FIELDS, ...rows.map(({ field }) => field)];
  if (difference(held, CONTENT_FIELDS).length > 0) throw new NewerDataError();
  const added = difference(CONTENT_FIELDS, held);
  if (added.length === 0) return;
  for (const field of added) await addColumn(tx, field);
  await stampAsUnedited(tx, held, added);
  await pullEverythingAgain(tx);
};
