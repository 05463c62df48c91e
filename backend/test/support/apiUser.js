import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { sampleRecord } from "./samples.js";
import { signIn } from "./signIn.js";

// Gives the envelope, or {status, bytes} for a photo. `body` is FormData or anything JSON.
export const callApi = async (url, token, method, path, body) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { "Content-Type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (response.headers.get("Content-Type") === "image/jpeg") {
    return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
  }
  const envelope = await response.json();
  assert.equal(envelope.status, response.status);
  return envelope;
};

export const photoForm = (pictures) => {
  const form = new FormData();
  for (const [kind, bytes] of Object.entries(pictures)) form.append(kind, new Blob([bytes]));
  return form;
};

// A signed-in user's calls. All but `call` insist on success and give the envelope's data.
export const actAs = (url, { token, user }) => {
  const call = (method, path, body) => callApi(url, token, method, path, body);
  const succeed = async (...request) => {
    const { status, message, data } = await call(...request);
    assert.equal(status, 200, message);
    return data;
  };
  const pull = (cursor) => succeed("GET", cursor ? `/records?since=${cursor}` : "/records");
  const pullAll = async (cursor) => {
    const page = await pull(cursor);
    return page.more ? [...page.records, ...(await pullAll(page.cursor))] : page.records;
  };
  const upload = async (pictures, key = randomUUID()) => {
    await succeed("PUT", `/photos/${key}`, photoForm(pictures));
    return key;
  };
  const push = (...records) => succeed("PUT", "/records", { records });
  const ask = (other) => succeed("POST", "/friends/request", { code: other.friendCode });
  const logWithPhoto = async (pictures, fields) => {
    const record = sampleRecord({ ...fields, photoKey: await upload(pictures) });
    assert.deepEqual((await push(record)).rejected, []);
    return record;
  };
  const photoOf = async ({ photoKey }) => (await call("GET", `/photos/${photoKey}`)).bytes;
  const steps = { push, pull, pullAll, upload, ask, logWithPhoto, photoOf };
  return { ...user, token, user, call, succeed, ...steps };
};

export const join = async (url, name = randomUUID()) => actAs(url, await signIn(url, name));

export const befriend = async (asker, other) => {
  await asker.ask(other);
  await other.succeed("POST", `/friends/${asker.id}/accept`);
};
