import { createHash } from "node:crypto";
import { DAY_MS, SIGN_IN_LIFE_MS } from "../config/limits.js";
import { HttpError } from "../errors/errors.js";
import { spendNonce } from "../repositories/sessionRepository.js";
import { logFailure } from "../utils/log.js";
import { timestampIn } from "../utils/time.js";
import { deriveBytes, readToken, signToken } from "../utils/tokens.js";
import { findOrCreateAccount, listDeletedIdsOf } from "./accountService.js";
import { openSession } from "./sessionService.js";

const PURPOSE = "sign-in";
export const CALLBACK_PATH = "/auth/google/callback";

// A fragment reaches the app without passing through any server or its logs.
const backToApp = ({ returnTo, state }, outcome) =>
  `${returnTo}#${new URLSearchParams({ ...outcome, state })}`;

const backWithOutage = (attempt, error) => {
  logFailure("Reaching the sign-in provider", error);
  return backToApp(attempt, { error: "temporarily_unavailable" });
};

const codeFlowOf = (secret, { origin, nonce }) => ({
  redirectUri: origin + CALLBACK_PATH,
  codeVerifier: deriveBytes(secret, "code verifier", nonce).toString("base64url"),
});

// Gives the address to send the browser to. The attempt travels, signed, as the provider's
// `state`, so any process can finish it.
export const beginSignIn = async ({ settings, secret, openId }, attempt) => {
  const { origin, returnTo, nonce } = attempt;
  if (![`${origin}/signed-in`, ...settings.returnUrls].includes(returnTo)) {
    throw new HttpError(400, "not_allowed", "Add this return address to RETURN_URLS.", "returnTo");
  }
  try {
    const state = await signToken(secret, PURPOSE, attempt, SIGN_IN_LIFE_MS);
    const url = await openId.authorizationUrl({ ...codeFlowOf(secret, attempt), state, nonce });
    // The local provider is part of this server, under whichever name the browser knows it by.
    return settings.google ? url.href : origin + url.pathname + url.search;
  } catch (error) {
    return backWithOutage(attempt, error);
  }
};

export const returnFromProvider = async ({ secret, openId }, { state, code, error }) => {
  const attempt = await readToken(secret, PURPOSE, state);
  if (!attempt) throw new HttpError(400, "invalid", "Start the sign-in again.", "state");
  if (attempt.isExpired) return backToApp(attempt, { error: "expired" });
  if (error) return backToApp(attempt, { error });
  try {
    const idToken = await openId.redeemCode({ ...codeFlowOf(secret, attempt), code });
    return backToApp(attempt, { id_token: idToken });
  } catch (failure) {
    return backWithOutage(attempt, failure);
  }
};

export const exchangeIdToken = async (context, { idToken, verifier }) => {
  const claims = await context.openId.verifyIdToken(idToken).catch((error) => {
    logFailure("Fetching the sign-in provider's keys", error);
    throw new HttpError(503, "provider_unavailable", "The sign-in provider cannot be reached.");
  });
  const nonce = createHash("sha256").update(verifier).digest("hex");
  if (claims?.nonce !== nonce || !(await spendNonce(context.db, nonce, timestampIn(DAY_MS)))) {
    throw new HttpError(401, "invalid_id_token", "The sign-in could not be verified.");
  }
  const user = await findOrCreateAccount(context, claims);
  const token = await openSession(context, user.id);
  return { token, user, deletedUserIds: await listDeletedIdsOf(context, claims.sub) };
};
