import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { APP_DIR, filesIn, readJson, ROOT } from "./project.js";
import { scratchFolder } from "./scratch.js";

const NODE_OPTIONS_BY_FOLDER = {
  domain: [],
  backend: [],
  "frontend-mobile": ["--import", "./test/node/register.js"],
  scripts: [],
};

// Runs a command that writes a report, and reads its counts. Any failed exit counts as a failure.
const runStep = (title, { command = process.execPath, cwd = ROOT, invoke, count }) => {
  console.log(`\n=== ${title} ===`);
  const report = path.join(scratchFolder(), "report");
  const { args, env } = invoke(report);
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  const { passed = 0, failed = 0, skipped = 0 } = existsSync(report) ? count(report) : {};
  return { title, passed, skipped, failed: Math.max(failed, status === 0 ? 0 : 1) };
};

export const lint = () =>
  runStep("Lint", { command: "npm", invoke: () => ({ args: ["run", "--silent", "lint"] }) });

const countTap = (report) => {
  const tap = readFileSync(report, "utf8");
  const total = (word) => Number(new RegExp(`^# ${word} (\\d+)$`, "m").exec(tap)?.[1] ?? 0);
  return {
    passed: total("pass"),
    failed: total("fail") + total("cancelled"),
    skipped: total("skipped"),
  };
};

// With `real`, only the tests in folders named real/. Without it, all the others.
export const nodeTests = ({ real }) =>
  Object.entries(NODE_OPTIONS_BY_FOLDER).flatMap(([folder, options]) => {
    const cwd = path.join(ROOT, folder);
    const files = filesIn(path.join(cwd, "test"), /^phone$/)
      .map((file) => path.relative(cwd, file))
      .filter(
        (file) => file.endsWith(".test.js") && file.split(path.sep).includes("real") === real,
      );
    if (files.length === 0) return [];
    const invoke = (report) => ({
      args: [
        ...[...options, "--test", "--test-reporter=spec", "--test-reporter-destination=stdout"],
        ...["--test-reporter=tap", `--test-reporter-destination=${report}`, ...files],
      ],
    });
    return runStep(folder, { cwd, invoke, count: countTap });
  });

export const phoneTests = (args = []) =>
  runStep("Phone screens, as iOS and Android", {
    cwd: APP_DIR,
    invoke: (report) => ({
      args: [`${ROOT}/node_modules/jest/bin/jest.js`, "--json", `--outputFile=${report}`, ...args],
    }),
    count: (report) => {
      const { numPassedTests, numFailedTests, numPendingTests } = readJson(report);
      return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
    },
  });

export const browserTests = (args = []) =>
  runStep("Browser", {
    invoke: (report) => ({
      args: ["node_modules/@playwright/test/cli.js", "test", "--reporter=list,json", ...args],
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    }),
    count: (report) => {
      const { expected, unexpected, skipped } = readJson(report).stats;
      return { passed: expected, failed: unexpected, skipped };
    },
  });

export const summarise = (steps) => {
  const total = (kind) => steps.reduce((sum, step) => sum + step[kind], 0);
  console.log();
  for (const { title } of steps.filter((step) => step.failed > 0)) console.log(`FAILED: ${title}`);
  const skipped = total("skipped") > 0 ? `, ${total("skipped")} skipped` : "";
  console.log(`${total("passed")} passed, ${total("failed")} failed${skipped}`);
  process.exitCode = total("failed") > 0 ? 1 : 0;
};
