#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { OperatorError } from "./errors/errors.js";
import { isFullDisk } from "./errors/systemFailures.js";

// Each has `usage`, `summary` and `run`, and may have `operands` and `options`.
const COMMANDS = {
  serve: () => import("./commands/serve.js"),
  backup: async () => (await import("./commands/backups.js")).backup,
  restore: async () => (await import("./commands/backups.js")).restore,
  "list-accounts": async () => (await import("./commands/accounts.js")).list,
  "remove-account": async () => (await import("./commands/accounts.js")).remove,
  "move-account": async () => (await import("./commands/accounts.js")).move,
  "import-places": async () => (await import("./commands/places.js")).add,
  "list-places": async () => (await import("./commands/places.js")).list,
  "remove-places": async () => (await import("./commands/places.js")).remove,
};

const COMMON_OPTIONS = {
  help: { type: "boolean", short: "h" },
  version: { type: "boolean", short: "v" },
};

const printHelp = async () => {
  const commands = await Promise.all(Object.values(COMMANDS).map((load) => load()));
  console.log(`Usage: ramen-tasting-log [command] [--help] [--version]

Commands:
${commands.map(({ usage, summary }) => `  ${usage}\n      ${summary}`).join("\n")}

Settings are environment variables. docs/hosting.md lists them all.
  PORT          3001 unless set
  HOST          127.0.0.1 unless set
  DATA_DIR      Where the database and the photos are kept
  DATABASE_URL  A PostgreSQL address. Without it, SQLite in DATA_DIR`);
};

const printVersion = () =>
  console.log(JSON.parse(readFileSync(new URL("../../package.json", import.meta.url))).version);

const main = async (words) => {
  const [name, ...args] = /^[^-]/.test(words[0] ?? "") ? words : ["serve", ...words];
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new OperatorError(`There is no command "${name}". See ramen-tasting-log --help`);
  }
  const { usage, operands = [], options, run } = await COMMANDS[name]();
  const { values, positionals } = parseArgs({
    args,
    options: { ...options, ...COMMON_OPTIONS },
    allowPositionals: true,
  });
  if (values.help) return printHelp();
  if (values.version) return printVersion();
  if (positionals.length !== operands.length) {
    throw new OperatorError(`Usage: ramen-tasting-log ${usage}`);
  }

  // The database holds private diaries, and DATA_DIR may be a folder that others can list.
  process.umask(0o077);
  const { readSettings } = await import("./config/settings.js");
  await run({ settings: readSettings(process.env), operands: positionals, options: values });
};

await main(process.argv.slice(2)).catch((error) => {
  const isOperatorsToFix =
    error instanceof OperatorError ||
    error.syscall ||
    isFullDisk(error) ||
    error.code?.startsWith?.("ERR_PARSE_ARGS");
  console.error(isOperatorsToFix ? error.message : error);
  process.exitCode = 1;
});
