import { spawn } from "node:child_process";
import os from "node:os";

import { ensureInstalled } from "./lib/install.js";
import { APP_DIR, EXPO_CLI, EXPO_ENV, fail } from "./lib/project.js";

const VIRTUAL_INTERFACE = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet)/i;

const findLocalAddress = () =>
  Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

const { env } = process;
const host = env.LOCAL_NETWORK_HOST || findLocalAddress();
if (!host) fail("This computer is on no network. Join one, or set LOCAL_NETWORK_HOST.");
const expoPort = env.EXPO_PORT || "8081";
env.PORT ||= "3001";
env.LOCAL_NETWORK_HOST = host;
env.RETURN_URLS = `exp://${host}:${expoPort}/--/signed-in,${env.RETURN_URLS ?? ""}`;

ensureInstalled();
const expo = spawn(
  process.execPath,
  [EXPO_CLI, "start", "--go", "--port", expoPort, ...process.argv.splice(2)],
  {
    cwd: APP_DIR,
    stdio: "inherit",
    env: {
      ...EXPO_ENV,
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
