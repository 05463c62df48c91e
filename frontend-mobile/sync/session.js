import { jwtDecode } from "jwt-decode";

import { renewSessionApi } from "@/api/account";
import { createClient } from "@/api/client";

// Of a session's 90 days. Whoever opens the app once in 83 days is never asked to sign in.
const RENEW_WHEN_LEFT_MS = 83 * 24 * 60 * 60 * 1000;

// One account's client and token. After abortCalls(), every call on `client` fails.
export const openSession = ({ serverUrl, token: firstToken, onRenewed, onUnauthorized }) => {
  const calls = new AbortController();
  let token = firstToken;
  const getToken = () => token;
  const client = createClient({ serverUrl, getToken, onUnauthorized, signal: calls.signal });

  return {
    client,
    getToken,
    // Goes by the server's time, as the device's may be a year out.
    renewIfDue: async (serverTime) => {
      if (jwtDecode(token).exp * 1000 - serverTime > RENEW_WHEN_LEFT_MS) return;
      ({ token } = await renewSessionApi(client));
      await onRenewed(token);
    },
    abortCalls: () => calls.abort(),
  };
};
