import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import * as openId from "openid-client";
import { SIGN_IN_LIFE_MS } from "../config/limits.js";

const TIMEOUT_SECONDS = 10;
const CLOCK_TOLERANCE_SECONDS = 60;
const KEY_FETCH_FAILURES = ["ERR_JWKS_TIMEOUT", "ERR_JWKS_INVALID", "ERR_JOSE_GENERIC"];

// The one client for Google and for the local provider.
export const createOpenIdClient = ({ issuer, clientId, clientSecret }) => {
  let config;
  let keys;

  const discover = async () =>
    (config ??= await openId.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      execute: issuer.startsWith("http:") ? [openId.allowInsecureRequests] : [],
    }));

  const authorizationUrl = async ({ redirectUri, state, nonce, codeVerifier }) =>
    openId.buildAuthorizationUrl(await discover(), {
      scope: "openid profile",
      prompt: "select_account",
      redirect_uri: redirectUri,
      state,
      nonce,
      code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: "S256",
    });

  const redeemCode = async ({ code, redirectUri, codeVerifier }) => {
    const grant = { code, redirect_uri: redirectUri, code_verifier: codeVerifier };
    const tokens = await openId.genericGrantRequest(await discover(), "authorization_code", grant);
    return tokens.id_token;
  };

  // The token comes back by way of the app, and openid-client checks only those that it fetched.
  // Gives null for a bad token, and throws when the provider's keys cannot be fetched.
  const verifyIdToken = async (idToken) => {
    keys ??= createRemoteJWKSet(new URL((await discover()).serverMetadata().jwks_uri));
    try {
      const { payload } = await jwtVerify(idToken, keys, {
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
        error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code);
      if (isTokenAtFault) return null;
      throw error;
    }
  };

  return { authorizationUrl, redeemCode, verifyIdToken };
};
