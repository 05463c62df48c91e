import { spawn, spawnSync } from "node:child_process";
import os from "node:os";

import { ensureInstalled } from "./lib/install.js";
import { APP_DIR, EXPO_CLI, EXPO_ENV, fail } from "./lib/project.js";

const VIRTUAL_INTERFACE = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet)/i;
const ACCOUNT_CHECK_MS = 15_000;

const findLocalAddress = () =>
  Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

// Fails at once with no login, and later with no way to Expo's servers.
const reachesExpoAccount = () =>
  spawnSync(process.execPath, [EXPO_CLI, "whoami"], {
    cwd: APP_DIR,
    env: { ...process.env, ...EXPO_ENV, EXPO_OFFLINE: "0" },
    timeout: ACCOUNT_CHECK_MS,
    // Expo answers SIGTERM by exiting with 0.
    killSignal: "SIGKILL",
  }).status === 0;

const { env } = process;
const host = env.LOCAL_NETWORK_HOST || findLocalAddress();
if (!host) fail("This computer is on no network. Join one, or set LOCAL_NETWORK_HOST.");
const expoPort = env.EXPO_PORT || "8081";
env.PORT ||= "3001";
env.LOCAL_NETWORK_HOST = host;
env.RETURN_URLS = `exp://${host}:${expoPort}/--/signed-in,${env.RETURN_URLS ?? ""}`;

ensureInstalled();
// An iPhone's Expo Go opens only a project of its own account. Offline, Expo names no account.
env.EXPO_OFFLINE ||= reachesExpoAccount() ? "0" : "1";
if (env.EXPO_OFFLINE !== "0") {
  console.log(
    'Starting with no Expo account, so an iPhone cannot connect. For one, go online and run "npx expo login" first.',
  );
}
const expo = spawn(
  process.execPath,
  [EXPO_CLI, "start", "--go", "--port", expoPort, ...process.argv.splice(2)],
  {
    cwd: APP_DIR,
    stdio: "inherit",
    env: {
      ...EXPO_ENV,
      EXPO_NO_DEPENDENCY_VALIDATION: "1",
      EXPO_PUBLIC_API_URL: env.PUBLIC_URL || `http://${host}:${env.PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      ...env,
    },
  },
);

// Whichever of the two stops takes the other with it.
const stopBackend = (code) => {
  process.exitCode = code;
  process.kill(process.pid, "SIGTERM");
};
expo.once("exit", stopBackend);
await import("./backend.js");
expo.off("exit", stopBackend).kill();
