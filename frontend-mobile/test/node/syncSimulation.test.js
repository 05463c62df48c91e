import assert from "node:assert/strict";
import { test } from "node:test";

import { startTestServer } from "../../../backend/test/support/testServer.js";
import { FAULTS } from "./syncSupport/network.js";
import { simulate } from "./syncSupport/simulation.js";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

test(`three devices end equal, with nothing lost or revived, in ${RUNS} runs`, async (t) => {
  // Time moves only when the simulation says so, so "the later edit" is never in doubt.
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2030-01-01T00:00:00Z") });
  const server = await startTestServer();
  t.after(server.close);

  const tally = {};
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    const passTime = (ms) => t.mock.timers.tick(ms);
    await simulate({ server, seed, passTime, tally }).catch((cause) => {
      throw new Error(`Repeat with SIMULATION_SEED=${seed} SIMULATION_RUNS=1`, { cause });
    });
  }
  t.diagnostic(JSON.stringify(tally));
  const mishaps = [
    ...Object.keys(FAULTS),
    "actDuringCall",
    "killAfterReply",
    "signInAgain",
    "undo",
    "restore",
  ];
  if (RUNS >= 25)
    assert.deepEqual(
      mishaps.filter((name) => !tally[name]),
      [],
    );
});
