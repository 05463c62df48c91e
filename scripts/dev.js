// The backend in watch mode and Metro's dev server, behind one address: in a browser the app's
// server is the page's own origin.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import { ensureInstalled } from "./lib/install.js";
import { APP_DIR, CALLER_DIR, EXPO_CLI, EXPO_ENV, fail, ROOT } from "./lib/project.js";

const BACKEND_PAGES = ["/privacy", "/local-sign-in", "/app-settings.json"];

const findFreePort = async () => {
  const server = createServer().listen(0, "localhost");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return String(port);
};

// Whichever process stops takes the others with it.
const start = (args, cwd, env) => {
  const options = { cwd, env: { ...process.env, ...env }, stdio: ["ignore", "inherit", "inherit"] };
  const child = spawn(process.execPath, args, options).once("exit", (code) => process.exit(code));
  process.once("exit", () => child.kill());
};

ensureInstalled();
const { createProxyMiddleware } = await import("http-proxy-middleware");
const { API_PATHS } = await import("../backend/src/routes/apiRoutes.js");
const backendPaths = new RegExp(`^(${[...API_PATHS, ...BACKEND_PAGES].join("|")})([/?]|$)`);
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit());

const [backendPort, metroPort] = await Promise.all([findFreePort(), findFreePort()]);
const proxy = createProxyMiddleware({
  router: ({ url }) => `http://localhost:${backendPaths.test(url) ? backendPort : metroPort}`,
});
const server = createServer(proxy)
  .on("upgrade", proxy.upgrade)
  .on("error", ({ message }) => fail(message))
  .listen(process.env.PORT || 3001, "127.0.0.1");
await once(server, "listening");

const backendArgs = ["--watch", "--watch-preserve-output", path.join(ROOT, "backend/src/main.js")];
start(backendArgs, CALLER_DIR, { HOST: "localhost", PORT: backendPort });
start([EXPO_CLI, "start", "--localhost", "--port", metroPort], APP_DIR, EXPO_ENV);
console.log(`Open http://localhost:${server.address().port}/ and not the two addresses below.`);
