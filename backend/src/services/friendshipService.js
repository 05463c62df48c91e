import { tidyFriendCode } from "@ramen-log/domain/friends/friendCode";
import { DECLINES_BEFORE_REFUSAL, WRONG_FRIEND_CODES } from "../config/limits.js";
import { HttpError, tooManyRequests } from "../errors/errors.js";
import {
  addDecline,
  answerRequest,
  countDeclines,
  findFriendship,
  insertRequest,
  listConnections,
  pairOf,
  removeFriendship,
} from "../repositories/friendshipRepository.js";
import { changeAccount, findUser } from "../repositories/accountRepository.js";
import { numberChanges } from "../repositories/identityRepository.js";
import { noteRemoval } from "../repositories/removalRepository.js";
import { timestampIn, timestampNow } from "../utils/time.js";
import { writeAsUser } from "./sessionService.js";

const codeRefusal = (status, code, message) => new HttpError(status, code, message, "code");

export const findUserByCode = async (db, typed) => {
  const friendCode = tidyFriendCode(typed);
  return /^\w+$/.test(friendCode) ? findUser(db, { friendCode }) : undefined;
};

// Misses are counted under the user's lock, so more processes or parallel calls give no more tries.
const tryCode = (db, userId, code) =>
  writeAsUser(db, userId, async (transaction) => {
    const { wrongCodeCount, wrongCodesLapseAt } = await findUser(transaction, { id: userId });
    const lapseTime = Date.parse(wrongCodesLapseAt);
    const misses = lapseTime > Date.now() ? wrongCodeCount : 0;
    if (misses >= WRONG_FRIEND_CODES.limit) throw tooManyRequests(lapseTime);

    const other = await findUserByCode(transaction, code);
    if (other) return other;
    await changeAccount(transaction, userId, {
      wrongCodeCount: misses + 1,
      ...(misses === 0 && { wrongCodesLapseAt: timestampIn(WRONG_FRIEND_CODES.windowMs) }),
    });
    return null;
  });

// Gives {status}. Entering the code of someone who has already asked accepts their request.
export const requestFriendship = async ({ db }, userId, code) => {
  const other = await tryCode(db, userId, code);
  if (!other) throw codeRefusal(404, "code_not_found", "Code not found");
  if (other.id === userId) throw codeRefusal(400, "own_code", "That is your own code.");

  const now = timestampNow();
  const mayAsk = (await countDeclines(db, userId, other.id)) < DECLINES_BEFORE_REFUSAL;
  const created = mayAsk && (await insertRequest(db, userId, other.id, now));
  if (created) return created;
  if ((await findFriendship(db, userId, other.id))?.status === "accepted") {
    throw codeRefusal(409, "already_friends", "You are already friends.");
  }
  const accepted = await answerRequest(db, other.id, userId, "accepted", now);
  if (accepted) return accepted;
  if (!mayAsk) throw codeRefusal(409, "cannot_ask_again", "Only they can ask now.");
  throw codeRefusal(409, "already_requested", "You have already sent this request.");
};

export const respondToRequest = ({ db }, userId, requesterId, status) =>
  writeAsUser(db, userId, async (transaction) => {
    const before = await findFriendship(transaction, requesterId, userId);
    const answered = await answerRequest(transaction, requesterId, userId, status, timestampNow());
    if (!answered) throw new HttpError(404, "request_not_found", "There is no such request.");
    if (status === "declined" && before?.status !== status) {
      await addDecline(transaction, requesterId, userId);
    }
    return answered;
  });

// It takes a change number, so that the user's devices notice a disk snapshot from before it.
export const endFriendship = ({ db }, userId, otherId) =>
  writeAsUser(db, userId, async (transaction) => {
    await removeFriendship(transaction, userId, otherId);
    // A backup may hold a friendship that this database has lost.
    if (await findUser(transaction, { id: otherId })) {
      await noteRemoval(transaction, pairOf(userId, otherId), timestampNow());
    }
    await numberChanges(transaction, userId, 1);
  });

// A device sends these after a restore, which may have brought ended friendships back.
export const repeatEndings = async ({ db }, userId, endings) => {
  for (const { id, endedAt } of endings) await removeFriendship(db, userId, id, endedAt);
};

export const listFriendships = async ({ db }, userId) => {
  const lists = { friends: [], incoming: [], outgoing: [] };
  const connections = await listConnections(db, userId);
  connections.sort((a, b) => a.displayName.localeCompare(b.displayName, "ja"));
  for (const { status, requesterId, ...person } of connections) {
    const direction = requesterId === userId ? "outgoing" : "incoming";
    lists[status === "accepted" ? "friends" : direction].push(person);
  }
  return lists;
};
