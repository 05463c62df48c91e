import { createHash } from "node:crypto";
import { SIGN_IN_LIFE_MS } from "../config/limits.js";

const TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 60;
const KEY_FETCH_FAILURES = ["ERR_JWKS_TIMEOUT", "ERR_JWKS_INVALID", "ERR_JOSE_GENERIC"];

const fetchJson = async (url, options) => {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body = await response.json();
  if (response.ok) return body;
  throw Object.assign(new Error("The provider refused"), { code: body.error ?? response.status });
};

// The one client for Google and for the local provider.
export const createOpenIdClient = ({ issuer, clientId, clientSecret }) => {
  let discovered;

  const discover = async () => {
    if (discovered) return discovered;
    const [endpoints, jose] = await Promise.all([
      fetchJson(`${issuer}/.well-known/openid-configuration`),
      import("jose"),
    ]);
    discovered ??= { endpoints, jose, keys: jose.createRemoteJWKSet(new URL(endpoints.jwks_uri)) };
    return discovered;
  };

  const authorizationUrl = async ({ redirectUri, state, nonce, codeVerifier }) => {
    const url = new URL((await discover()).endpoints.authorization_endpoint);
    url.search = new URLSearchParams({
      client_id: clientId,
      response_type: "code",
      scope: "openid profile",
      prompt: "select_account",
      redirect_uri: redirectUri,
      state,
      nonce,
      code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
      code_challenge_method: "S256",
    });
    return url;
  };

  const redeemCode = async ({ code, redirectUri, codeVerifier }) => {
    const body = new URLSearchParams({
      grant_type: "authorization_code",
      code,
      redirect_uri: redirectUri,
      code_verifier: codeVerifier,
      client_id: clientId,
      client_secret: clientSecret,
    });
    const { endpoints } = await discover();
    return (await fetchJson(endpoints.token_endpoint, { method: "POST", body })).id_token;
  };

  // Gives null for a bad token, and throws when the provider's keys cannot be fetched.
  const verifyIdToken = async (idToken) => {
    const { jose, keys } = await discover();
    try {
      const { payload } = await jose.jwtVerify(idToken, keys, {
        // Google writes its issuer both with and without the scheme.
        issuer: [issuer, issuer.replace(/^https?:\/\//, "")],
        audience: clientId,
        algorithms: ["RS256", "ES256"],
        requiredClaims: ["sub", "exp", "nonce"],
        maxTokenAge: SIGN_IN_LIFE_MS / 1000,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      const isTokenAtFault =
        error instanceof jose.errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code);
      if (isTokenAtFault) return null;
      throw error;
    }
  };

  return { authorizationUrl, redeemCode, verifyIdToken };
};
