import { randomUUID } from "node:crypto";
import { SESSION_LIFE_MS } from "../config/limits.js";
import { limitLockTime } from "../database/connection.js";
import { HttpError } from "../errors/errors.js";
import {
  deleteSession,
  extendSession,
  hasSession,
  insertSession,
} from "../repositories/sessionRepository.js";
import { findDeletedUserIds, findUser, lockUser } from "../repositories/accountRepository.js";
import { createQueues } from "../utils/queues.js";
import { personHashOf } from "../utils/subjects.js";
import { timestampIn } from "../utils/time.js";
import { readToken, signToken } from "../utils/tokens.js";

const PURPOSE = "session";

// Devices erase an account on `account_deleted`. A user who is merely absent, as after a restore,
// must never get that code.
export const refusalFor = async (db, userId) =>
  userId && (await findDeletedUserIds(db, [userId])).length > 0
    ? new HttpError(401, "account_deleted", "This account was deleted.")
    : new HttpError(401, "unauthorized", "Sign in to continue.");

const tokenFor = async ({ db, secret, settings }, { id, userId }) => {
  const user = await findUser(db, { id: userId });
  if (!user) throw await refusalFor(db, userId);
  const person = personHashOf(settings, user.googleSub);
  const claims = { sub: userId, sid: id, person, jti: randomUUID() };
  return signToken(secret, PURPOSE, claims, SESSION_LIFE_MS);
};

export const openSession = async (context, userId) => {
  const session = { id: randomUUID(), userId, expiresAt: timestampIn(SESSION_LIFE_MS) };
  await insertSession(context.db, session);
  return tokenFor(context, session);
};

export const identifySession = async ({ db, secret }, token) => {
  const claims = await readToken(secret, PURPOSE, token);
  if (claims && !claims.isExpired && (await hasSession(db, claims.sid))) {
    return { id: claims.sid, userId: claims.sub };
  }
  throw await refusalFor(db, claims?.sub);
};

// The old token stays good until it expires, so a lost reply signs nobody out.
export const prolongSession = async (context, session) => {
  await extendSession(context.db, session.id, timestampIn(SESSION_LIFE_MS));
  return tokenFor(context, session);
};

export const endSession = ({ db }, session) => deleteSession(db, session.id);

// Waiting here, a user whose lock is held elsewhere ties up one connection and not the whole pool.
const writesByUser = createQueues(1);

// Runs `write(transaction, changeCount)` while no other process writes for this user. So one
// user's changes commit in the order of their numbers, and a pull can miss none.
export const writeAsUser = (db, userId, write) =>
  writesByUser.run(userId, () =>
    db.transaction().execute(async (transaction) => {
      await limitLockTime(transaction);
      const changeCount = await lockUser(transaction, userId);
      if (changeCount === undefined) throw await refusalFor(transaction, userId);
      return write(transaction, changeCount);
    }),
  );
