import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createScratchData } from "./testServer.js";

const MAIN = path.join(import.meta.dirname, "../../src/main.js");

const launch = (env, args) => {
  const child = spawn(process.execPath, [MAIN, ...args], { env });
  const printed = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"]) {
    child[stream].setEncoding("utf8").on("data", (text) => (printed[stream] += text));
  }
  const ended = once(child, "close").then(([code]) => ({ code, ...printed }));
  return { child, printed, ended };
};

// Runs the real command to its end. Gives {code, stdout, stderr}.
export const runCommand = (env, ...args) => launch(env, args).ended;

// The real server as a process of its own. `stop(signal)` gives what runCommand does.
export const spawnServer = async (env) => {
  const { child, printed, ended } = launch(env, ["serve"]);
  const port = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const ready = /ready at http:\/\/localhost:(\d+)\//.exec(printed.stdout);
      if (ready) resolve(ready[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  return { url: `http://127.0.0.1:${port}`, pid: child.pid, printed, stop };
};

// Empty data for one test. Whatever `serve` started is stopped, and the data removed, at its end.
export const scratchInstallation = async (t, database) => {
  const { env, remove } = await createScratchData(database);
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop("SIGKILL"))).then(remove));
  const serve = async (extraEnv) => {
    const server = await spawnServer({ ...env, ...extraEnv });
    servers.push(server);
    return server;
  };
  return { env, serve, run: (...args) => runCommand(env, ...args) };
};
