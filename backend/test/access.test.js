import assert from "node:assert/strict";
import { it } from "node:test";
import { actAs, befriend, join, photoForm } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { minute, samplePictures, sampleRecord } from "./support/samples.js";

const pictures = await samplePictures();

// Each turns a new user into that kind of caller.
const RELATIONSHIPS = {
  owner: (owner) => owner,
  friend: (owner, other) => befriend(other, owner).then(() => other),
  asking: (owner, other) => other.ask(owner).then(() => other),
  asked: (owner, other) => owner.ask(other).then(() => other),
  declined: async (owner, other) => {
    await other.ask(owner);
    await owner.succeed("POST", `/friends/${other.id}/decline`);
    return other;
  },
  removed: async (owner, other) => {
    await befriend(other, owner);
    await owner.succeed("DELETE", `/friends/${other.id}`);
    return other;
  },
  stranger: (_owner, other) => other,
  "no token": (_owner, _other, url) => actAs(url, {}),
};

// Every route, aimed at the owner's data, in this order. A write reaches only the caller's own.
// prettier-ignore
const STATUSES = {
  //                                 owner friend asking asked declined removed stranger no token
  "GET /health":                     [200,  200,   200,   200,  200,     200,    200,     200],
  "GET /places?q=ramen":             [200,  200,   200,   200,  200,     200,    200,     401],
  "GET /places/credits":             [200,  200,   200,   200,  200,     200,    200,     401],
  "GET /records":                    [200,  200,   200,   200,  200,     200,    200,     401],
  "GET /friends":                    [200,  200,   200,   200,  200,     200,    200,     401],
  "GET /friends/:owner/records":     [200,  200,   403,   403,  403,     403,    403,     401],
  "GET /photos/:key":                [200,  200,   403,   403,  403,     403,    403,     401],
  "GET /photos/:key?size=thumbnail": [200,  200,   403,   403,  403,     403,    403,     401],
  "PUT /photos/:key":                [200,  403,   403,   403,  403,     403,    403,     401],
  "PUT /records":                    [200,  200,   200,   200,  200,     200,    200,     401],
  "DELETE /records/:id":             [200,  200,   200,   200,  200,     200,    200,     401],
  "POST /friends/:owner/accept":     [404,  404,   404,   200,  404,     404,    404,     401],
  "POST /friends/:owner/decline":    [404,  404,   404,   200,  404,     404,    404,     401],
  "POST /friends/request":           [400,  409,   409,   409,  200,     200,    200,     401],
  "POST /friends/ended":             [200,  200,   200,   200,  200,     200,    200,     401],
  "DELETE /friends/:owner":          [200,  200,   200,   200,  200,     200,    200,     401],
  "POST /auth/renew":                [200,  200,   200,   200,  200,     200,    200,     401],
  "DELETE /account":                 [200,  200,   200,   200,  200,     200,    200,     401],
  "POST /auth/sign-out":             [200,  200,   200,   200,  200,     200,    200,     401],
  "POST /auth/end-session":          [200,  200,   200,   200,  200,     200,    200,     200],
};

// Each of these would leave a later route nothing to act on, so it gets a caller of its own.
const APART = ["POST /friends/:owner/decline", "POST /auth/sign-out"];
const RUNS = [
  Object.keys(STATUSES).filter((route) => !APART.includes(route)),
  ...APART.map((route) => [route]),
];

// Checks each route's status, and gives the routes whose reply held the owner's memo.
const callRoutes = async (url, routes, become, column) => {
  const owner = await join(url);
  const caller = await become(owner, await join(url), url);
  const key = await owner.upload(pictures);
  const [record] = (await owner.push(sampleRecord({ photoKey: key, memo: "private" }))).records;
  const bodies = {
    "PUT /photos/:key": photoForm(pictures),
    "PUT /records": { records: [sampleRecord({ id: record.id, updatedAt: minute(1) })] },
    "POST /friends/request": { code: owner.friendCode },
    "POST /friends/ended": { endings: [{ id: owner.id, endedAt: minute(0) }] },
    "POST /auth/end-session": { sessionId: owner.id },
  };

  const names = { owner: owner.id, key, id: record.id };
  const routesShowingMemo = [];
  for (const route of routes) {
    const [method, path] = route.replace(/:(\w+)/, (_, name) => names[name]).split(" ");
    const { status, data } = await caller.call(method, path, bodies[route]);
    assert.equal(status, STATUSES[route][column], route);
    if (JSON.stringify(data)?.includes("private")) routesShowingMemo.push(route);
  }

  if (caller !== owner) {
    assert.deepEqual(await owner.pullAll(), [record]);
    assert.deepEqual((await owner.call("GET", `/photos/${key}`)).bytes, pictures.photo);
  }
  return routesShowingMemo;
};

describeOnEachDatabase("who may call what", (server) => {
  Object.entries(RELATIONSHIPS).forEach(([relationship, become], column) =>
    it(relationship, async () => {
      const showingMemo = [];
      for (const routes of RUNS) {
        showingMemo.push(...(await callRoutes(server.url, routes, become, column)));
      }
      const shared = "GET /friends/:owner/records";
      const expected = { owner: ["GET /records", shared], friend: [shared] };
      assert.deepEqual(showingMemo, expected[relationship] ?? []);
    }),
  );
});
