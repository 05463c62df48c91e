import { cp, rm } from "node:fs/promises";

import { readSettings } from "../../backend/src/config/settings.js";
import { startServer } from "../../backend/src/server.js";
import { scratchFolder } from "../../scripts/lib/scratch.js";

// The real backend on a scratch DATA_DIR. After stop(), start() brings it back at the same address.
export const startScratchServer = async (env = {}) => {
  const dataDir = env.DATA_DIR ?? scratchFolder();
  const startOn = (port) => startServer(readSettings({ ...env, PORT: port, DATA_DIR: dataDir }));
  let running = await startOn(env.PORT ?? "0");
  const { url } = running;

  const stop = async () => {
    await running?.close();
    running = null;
  };
  const start = async () => {
    running ??= await startOn(new URL(url).port);
  };

  // Restarts with that folder's files, or with none.
  const replaceData = async (folder) => {
    await stop();
    await rm(dataDir, { recursive: true });
    if (folder) await cp(folder, dataDir, { recursive: true });
    await start();
  };
  const takeSnapshot = async () => {
    const folder = scratchFolder();
    await stop();
    await cp(dataDir, folder, { recursive: true });
    await start();
    return folder;
  };

  return { url, dataDir, stop, start, replaceData, takeSnapshot };
};
