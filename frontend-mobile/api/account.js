import chunk from "lodash/chunk";

const ITEMS_PER_CALL = 100;

// Posts {[name]: items} in as many calls as it takes, and gives the replies. A server that does
// not have the call yet gives none, which must not keep anyone from signing in or syncing.
export const postList = (client, path, name, items) =>
  Promise.all(
    chunk(items, ITEMS_PER_CALL).map((part) => client.post(path, { [name]: part })),
  ).catch((error) => (error.code === "not_found" ? [] : Promise.reject(error)));

export const checkHealthApi = (client) => client.get("/health");

export const signInPageUrl = (serverUrl, { nonce, state, returnTo }) =>
  `${serverUrl}/auth/google/start?${new URLSearchParams({ nonce, state, returnTo })}`;

export const signInApi = (client, { idToken, verifier }) =>
  client.post("/auth/google", { idToken, verifier });

export const renewSessionApi = (client) => client.post("/auth/renew");

export const signOutApi = (client) => client.post("/auth/sign-out");

export const endSessionApi = (client, sessionId) => client.post("/auth/end-session", { sessionId });

export const deleteAccountApi = (client) => client.delete("/account");

export const findDeletedAccountsApi = async (client, userIds) => {
  const replies = await postList(client, "/auth/deleted-accounts", "userIds", userIds);
  return replies.flatMap((reply) => reply.userIds);
};

export const fetchDeletionProofsApi = async (client, userIds) => {
  const replies = await postList(client, "/auth/deletion-proofs", "userIds", userIds);
  return replies.flatMap((reply) => reply.proofs);
};

export const repeatDeletionsApi = (client, proofs) =>
  postList(client, "/auth/repeat-deletions", "proofs", proofs);
