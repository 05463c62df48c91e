export const checkHealthApi = (client) => client.get("/health");

export const signInPageUrl = (serverUrl, { nonce, state, returnTo }) =>
  `${serverUrl}/auth/google/start?${new URLSearchParams({ nonce, state, returnTo })}`;

export const signInApi = (client, { idToken, verifier }) =>
  client.post("/auth/google", { idToken, verifier });

export const renewSessionApi = (client) => client.post("/auth/renew");

export const signOutApi = (client) => client.post("/auth/sign-out");

export const endSessionApi = (client, sessionId) => client.post("/auth/end-session", { sessionId });

export const deleteAccountApi = (client) => client.delete("/account");
