import { runCommand } from "./program.js";

// The real command, in a process of its own. Gives its exit status and all that it printed.
export const runImport = async (env, ...args) => {
  const { code, stdout, stderr } = await runCommand(env, "import-places", ...args);
  return { status: code, output: stdout + stderr };
};

export const findPlaces = async (user, query) =>
  (await user.succeed("GET", `/places?${new URLSearchParams(query)}`)).places;

export const findNames = async (user, query) =>
  (await findPlaces(user, query)).map(({ name }) => name);
