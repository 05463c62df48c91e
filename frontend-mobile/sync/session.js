import { jwtDecode } from "jwt-decode";

import { endSessionApi, renewSessionApi } from "@/api/account";
import { createClient } from "@/api/client";
import { postEndedFriendships } from "@/api/friends";
import { listEndings } from "@/database/serverNotes";

// Of a session's 90 days. Whoever opens the app once in 83 days is never asked to sign in.
const RENEW_WHEN_LEFT_MS = 83 * 24 * 60 * 60 * 1000;
// The server takes only 100 endings a minute from one address.
const MOST_SESSIONS_TO_END = 10;

// One account's client and token. After abortCalls(), every call on `client` fails.
export const openSession = ({ serverUrl, token: firstToken, onRenewed, onUnauthorized }) => {
  const calls = new AbortController();
  let token = firstToken;
  let skewMs = 0;
  const getToken = () => token;
  const client = createClient({ serverUrl, getToken, onUnauthorized, signal: calls.signal });

  // Until a token names the person, the journal could not follow them to another user id.
  const isDue = (serverTime) => {
    const { exp, person } = jwtDecode(token);
    return exp * 1000 - serverTime <= RENEW_WHEN_LEFT_MS || (!person && token === firstToken);
  };

  return {
    client,
    getToken,
    // The server's time now, as near as its last reply tells.
    serverTime: () => new Date(Date.now() + skewMs).toISOString(),
    // Goes by the server's time, as the device's may be a year out.
    renewIfDue: async (serverTime) => {
      skewMs = serverTime - Date.now();
      if (!isDue(serverTime)) return;
      ({ token } = await renewSessionApi(client));
      await onRenewed(token);
    },
    abortCalls: () => calls.abort(),
  };
};

// A restored server may again have friendships and sessions that this device saw end.
export const repeatEndings = async ({ journal, client }) => {
  await postEndedFriendships(client, await listEndings(journal, "friendship"));
  const sessions = await listEndings(journal, "session");
  for (const { id } of sessions.slice(0, MOST_SESSIONS_TO_END)) await endSessionApi(client, id);
};
