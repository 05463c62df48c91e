import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

const MAIN = fileURLToPath(new URL("../../src/main.js", import.meta.url));

// The real command, in a process of its own. Gives its exit status and all that it printed.
export const runImport = (env, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [MAIN, "import-places", ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    );
  });

export const findPlaces = async (user, query) =>
  (await user.succeed("GET", `/places?${new URLSearchParams(query)}`)).places;

export const findNames = async (user, query) =>
  (await findPlaces(user, query)).map(({ name }) => name);
