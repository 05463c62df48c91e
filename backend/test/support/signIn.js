import { createHash, randomUUID } from "node:crypto";
import { createBrowser } from "./browser.js";

export const createAttempt = (url, returnTo = "ramenlog://signed-in") => {
  const [verifier, state] = [randomUUID(), randomUUID()];
  const nonce = createHash("sha256").update(verifier).digest("hex");
  const query = new URLSearchParams({ nonce, state, returnTo });
  return { verifier, state, nonce, startUrl: `${url}/auth/google/start?${query}` };
};

// The browser's part of a sign-in. Gives what the app then posts to /auth/google.
export const obtainIdToken = async (url, name, browser = createBrowser()) => {
  const { verifier, startUrl } = createAttempt(url);
  const page = await browser.visit(startUrl);
  const { outcome } = await browser.visit(page.url, { name });
  return { idToken: outcome.id_token, verifier };
};

// The whole OpenID flow. Gives {token, user}.
export const signIn = async (url, name, browser) => {
  const response = await fetch(`${url}/auth/google`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(await obtainIdToken(url, name, browser)),
  });
  const { data, message } = await response.json();
  if (!response.ok) throw new Error(`Sign-in failed: ${message}`);
  return data;
};
