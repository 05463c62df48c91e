import { after, before, describe } from "node:test";
import { DATABASES } from "./testDatabase.js";
import { startTestServer } from "./testServer.js";

// Defines the same tests for each database. `server` is filled in before the first of them runs.
export const describeOnEachDatabase = (subject, defineTests) => {
  for (const database of DATABASES) {
    describe(`${subject} on ${database}`, () => {
      const server = {};
      before(async () => Object.assign(server, await startTestServer({}, database)));
      after(() => server.close());
      defineTests(server);
    });
  }
};
