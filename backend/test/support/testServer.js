import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readSettings } from "../../src/config/settings.js";
import { startServer } from "../../src/server.js";
import { createTestDatabase } from "./testDatabase.js";

// Settings for a server with an empty data folder and database, and a way to remove both.
export const createScratchData = async (database = "SQLite") => {
  const dataDir = await mkdtemp(path.join(tmpdir(), "ramen-log-"));
  const { env, drop } = await createTestDatabase(database);
  return {
    env: { PORT: "0", DATA_DIR: dataDir, ...env },
    remove: () => Promise.all([drop(), rm(dataDir, { recursive: true, force: true })]),
  };
};

// The real backend on a free port. SQLite stays in memory unless `env` names a DATA_DIR.
export const startTestServer = async (env = {}, database = "SQLite") => {
  const scratch = await createScratchData(database);
  const settings = readSettings({ ...scratch.env, ...env });
  if (!env.DATA_DIR) settings.sqliteFile = ":memory:";
  const server = await startServer(settings).catch(async (error) => {
    await scratch.remove();
    throw error;
  });
  return { ...server, close: () => server.close().then(scratch.remove) };
};

// The same, for the length of one test.
export const serverForTest = async (t, env, database) => {
  const server = await startTestServer(env, database);
  t.after(server.close);
  return server;
};
