import { randomUUID } from "node:crypto";
import { sql } from "kysely";

// Timestamps are toISOString() text, which sorts by time on both databases.
const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const unique = (column) => column.notNull().unique();
const user = (column) => column.notNull().references("users.id").onDelete("cascade");

const tables = (schema) => [
  // One row. The id never changes, and the epoch changes with each restore.
  schema.createTable("identity").addColumn("id", "text", key).addColumn("epoch", "text", required),
  schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("googleSub", "text", unique)
    .addColumn("displayName", "text", required)
    .addColumn("avatarUrl", "text")
    .addColumn("friendCode", "text", unique)
    .addColumn("changeCount", "bigint", (column) => column.notNull().defaultTo(0))
    .addColumn("createdAt", "text", required),
  schema.createTable("deletedUsers").addColumn("id", "text", key),
  schema
    .createTable("sessions")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", user)
    .addColumn("expiresAt", "text", required),
  schema
    .createTable("usedNonces")
    .addColumn("nonce", "text", key)
    .addColumn("expiresAt", "text", required),
  // `document` is the whole record as JSON. The columns before it repeat what queries filter on.
  schema
    .createTable("records")
    .addColumn("ownerId", "text", user)
    .addColumn("id", "text", required)
    .addColumn("changeNumber", "bigint", required)
    .addColumn("eatenAt", "text")
    .addColumn("isFavorite", "integer", required)
    .addColumn("photoKey", "text")
    .addColumn("document", "text", required)
    .addPrimaryKeyConstraint("recordsKey", ["ownerId", "id"]),
  schema
    .createTable("photos")
    .addColumn("key", "text", key)
    .addColumn("ownerId", "text", user)
    .addColumn("fileId", "text", required)
    .addColumn("digest", "text", required)
    .addColumn("uploadedAt", "text", required),
  schema
    .createTable("friendships")
    .addColumn("id", "text", key)
    .addColumn("pair", "text", unique)
    .addColumn("requesterId", "text", user)
    .addColumn("addresseeId", "text", user)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("respondedAt", "text")
    .addCheckConstraint("friendshipsStatus", sql`status in ('pending', 'accepted', 'declined')`),
];

const indexes = (schema) => {
  const index = (name, table, columns) => schema.createIndex(name).on(table).columns(columns);
  return [
    index("sessionsByUser", "sessions", ["userId"]),
    index("recordsByChange", "records", ["ownerId", "changeNumber"]),
    index("recordsByTime", "records", ["ownerId", "eatenAt", "id"]),
    index("favouritesByTime", "records", ["ownerId", "eatenAt", "id"]).where(sql`is_favorite = 1`),
    index("recordsByPhoto", "records", ["photoKey"]).unique().where("photoKey", "is not", null),
    index("photosByOwner", "photos", ["ownerId"]),
    index("friendshipsByRequester", "friendships", ["requesterId"]),
    index("friendshipsByAddressee", "friendships", ["addresseeId"]),
  ];
};

export const up = async (db) => {
  for (const statement of [...tables(db.schema), ...indexes(db.schema)]) await statement.execute();
  await db.insertInto("identity").values({ id: randomUUID(), epoch: randomUUID() }).execute();
};
