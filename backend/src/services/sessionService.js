import { randomUUID } from "node:crypto";
import { SESSION_LIFE_MS } from "../config/limits.js";
import { HttpError } from "../errors/errors.js";
import {
  deleteSession,
  extendSession,
  hasSession,
  insertSession,
} from "../repositories/sessionRepository.js";
import { lockUser, wasUserDeleted } from "../repositories/accountRepository.js";
import { timestampIn } from "../utils/time.js";
import { readToken, signToken } from "../utils/tokens.js";

const PURPOSE = "session";

const tokenFor = (secret, { id, userId }) =>
  signToken(secret, PURPOSE, { sub: userId, sid: id, jti: randomUUID() }, SESSION_LIFE_MS);

// Devices erase an account on `account_deleted`. A user who is merely absent, as after a restore,
// must never get that code.
export const refusalFor = async (db, userId) =>
  userId && (await wasUserDeleted(db, userId))
    ? new HttpError(401, "account_deleted", "This account was deleted.")
    : new HttpError(401, "unauthorized", "Sign in to continue.");

export const openSession = async ({ db, secret }, userId) => {
  const session = { id: randomUUID(), userId, expiresAt: timestampIn(SESSION_LIFE_MS) };
  await insertSession(db, session);
  return tokenFor(secret, session);
};

export const identifySession = async ({ db, secret }, token) => {
  const claims = readToken(secret, PURPOSE, token);
  if (claims && !claims.isExpired && (await hasSession(db, claims.sid))) {
    return { id: claims.sid, userId: claims.sub };
  }
  throw await refusalFor(db, claims?.sub);
};

// The old token stays good until it expires, so a lost reply signs nobody out.
export const prolongSession = async ({ db, secret }, session) => {
  await extendSession(db, session.id, timestampIn(SESSION_LIFE_MS));
  return tokenFor(secret, session);
};

export const endSession = ({ db }, session) => deleteSession(db, session.id);

// Runs `write(transaction, changeCount)` while no other process writes for this user. So one
// user's changes commit in the order of their numbers, and a pull can miss none.
export const writeAsUser = (db, userId, write) =>
  db.transaction().execute(async (transaction) => {
    const changeCount = await lockUser(transaction, userId);
    if (changeCount === undefined) throw await refusalFor(transaction, userId);
    return write(transaction, changeCount);
  });
