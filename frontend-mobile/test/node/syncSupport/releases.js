// What earlier releases wrote; see test/fixtures/writeFixture.js.
import { readFileSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { driverFor } from "../memoryJournal.js";

export const idOf = (digit) => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replaceAll("x", digit);

export const fixturePath = (release, name) =>
  path.join(import.meta.dirname, "../../fixtures", release, name);

// In memory, so the fixture never changes. It stays open to be looked at after a refusal.
export const openStoredJournal = (release) => ({
  ...driverFor(new Database(readFileSync(fixturePath(release, "journal.db")))),
  close: async () => {},
});
