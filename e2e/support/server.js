import { readSettings } from "../../backend/src/config/settings.js";
import { startServer } from "../../backend/src/server.js";
import { scratchFolder } from "../../scripts/lib/scratch.js";

// The real backend on a scratch DATA_DIR. After stop(), start() brings it back at the same address.
export const startScratchServer = async (env = {}) => {
  const dataDir = env.DATA_DIR ?? scratchFolder();
  const startOn = (port) => startServer(readSettings({ ...env, PORT: port, DATA_DIR: dataDir }));
  let running = await startOn(env.PORT ?? "0");
  const { url } = running;
  return {
    url,
    dataDir,
    stop: async () => {
      await running?.close();
      running = null;
    },
    start: async () => {
      running ??= await startOn(new URL(url).port);
    },
  };
};
