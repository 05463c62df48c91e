import { hasPosition } from "@ramen-log/domain/geo/distance";
import { saysAtHome } from "@ramen-log/domain/records/atHome";
import { sql } from "kysely";

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const flag = (column) => column.notNull().defaultTo(0);
const user = (column) => column.notNull().references("users.id").onDelete("cascade");

const statements = (schema) => [
  // Set only for a bowl that says it was eaten at home.
  schema.alterTable("records").addColumn("homeLat", "double precision"),
  schema.alterTable("records").addColumn("homeLng", "double precision"),
  schema
    .createIndex("homesByOwner")
    .on("records")
    .columns(["ownerId", "homeLat", "homeLng"])
    .where("homeLat", "is not", null),
  // With the length in this index, SQLite adds up an account's size without reading its records.
  schema.dropIndex("recordsByChange"),
  schema
    .createIndex("recordsByChange")
    .on("records")
    .expression(sql`owner_id, change_number, octet_length(document)`),
  // Both files together. For photos already stored, openStorage reads it from the disk.
  schema.alterTable("photos").addColumn("bytes", "integer"),
  // 1 while the photo is only an enlargement of its thumbnail.
  schema.alterTable("photos").addColumn("isEnlarged", "integer", flag),
  // Photos that a restore found and its backup lacked, until their bowls come back from a device.
  // Owner and bowl are unknown when the database was lost.
  schema
    .createTable("keptPhotos")
    .addColumn("key", "text", key)
    .addColumn("fileId", "text", required)
    .addColumn("digest", "text", required)
    .addColumn("bytes", "integer", required)
    .addColumn("isEnlarged", "integer", flag)
    .addColumn("googleSub", "text")
    .addColumn("recordId", "text"),
  // What a restore must not bring back. `id` is a session's, a user's or a friendship's `pair`.
  schema.createTable("removals").addColumn("id", "text", key).addColumn("at", "text", required),
  schema.alterTable("identity").addColumn("hasUnlistedRemovals", "integer", flag),
  schema
    .createTable("declines")
    .addColumn("requesterId", "text", user)
    .addColumn("addresseeId", "text", user)
    .addColumn("count", "integer", required)
    .addPrimaryKeyConstraint("declinesKey", ["requesterId", "addresseeId"]),
];

const markHomes = async (db, ownerId, after = 0) => {
  const rows = await db
    .selectFrom("records")
    .select(["changeNumber", "document"])
    .where("ownerId", "=", ownerId)
    .where("changeNumber", ">", after)
    .orderBy("changeNumber")
    .limit(500)
    .execute();
  const bowls = rows.map(({ document }) => JSON.parse(document));
  for (const { id, lat, lng } of bowls.filter(hasPosition).filter(saysAtHome)) {
    await db
      .updateTable("records")
      .set({ homeLat: lat, homeLng: lng })
      .where((eb) => eb.and({ ownerId, id }))
      .execute();
  }
  if (rows.length > 0) return markHomes(db, ownerId, rows.at(-1).changeNumber);
};

export const up = async (db) => {
  for (const statement of statements(db.schema)) await statement.execute();
  const users = await db.selectFrom("users").select("id").execute();
  for (const { id } of users) await markHomes(db, id);
  if (users.length > 0) await db.updateTable("identity").set({ hasUnlistedRemovals: 1 }).execute();
};
