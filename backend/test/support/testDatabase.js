import { randomUUID } from "node:crypto";

const { TEST_DATABASE_URL } = process.env;

// The databases that this run covers.
export const DATABASES = TEST_DATABASE_URL ? ["SQLite", "PostgreSQL"] : ["SQLite"];

export const administer = async (statement) => {
  const { default: pg } = await import("pg");
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

// Gives the settings for an empty database of that kind, and a way to remove it.
export const createTestDatabase = async (database) => {
  if (database === "SQLite") return { env: {}, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
};
