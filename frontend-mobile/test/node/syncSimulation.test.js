import assert from "node:assert/strict";
import { test } from "node:test";

import { startTestServer } from "../../../backend/test/support/testServer.js";
import { FAULTS } from "./syncSupport/network.js";
import { simulate } from "./syncSupport/simulation.js";

const MUST_HAPPEN = [
  ...Object.keys(FAULTS),
  ...["actDuringCall", "killAfterReply", "signInAgain", "undo"],
  ...["restore", "snapshot", "lostServer"],
  ...["deletionIgnored", "cameBackUnderNewId", "unsavedEdit"],
];

const USUAL_RUNS = 20;
const RUNS = Number(process.env.SIMULATION_RUNS ?? USUAL_RUNS);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

test(`three devices end equal, with nothing lost, in ${RUNS} runs`, async (t) => {
  // Time moves only when the simulation says so, so "the later edit" is never in doubt.
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2030-01-01T00:00:00Z") });
  const server = await startTestServer();
  t.after(server.close);

  const tally = {};
  const failures = [];
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    const passTime = (ms) => t.mock.timers.tick(ms);
    await simulate({ server, seed, passTime, tally }).catch((error) =>
      failures.push(`SIMULATION_SEED=${seed} SIMULATION_RUNS=1: ${error.stack}`),
    );
  }
  t.diagnostic(JSON.stringify(tally));
  assert.ok(failures.length === 0, failures.join("\n\n"));
  const neverMet = MUST_HAPPEN.filter((name) => !tally[name]);
  if (RUNS >= USUAL_RUNS) assert.deepEqual(neverMet, []);
});
