// A snapshot can bring a deleted account back, and with it its friends' right to read it. So the
// owner's devices keep the server's signed word that it was deleted, and show that again.
import { DAY_MS } from "../config/limits.js";
import { findDeletedUserIds } from "../repositories/accountRepository.js";
import { listConnections, removeFriendship } from "../repositories/friendshipRepository.js";
import { timestampNow } from "../utils/time.js";
import { readToken, signToken } from "../utils/tokens.js";

const PURPOSE = "deletion";
const LIFE_MS = 100 * 365 * DAY_MS;

export const proveDeletions = async ({ db, secret }, userIds) => {
  const sign = (sub) => signToken(secret, PURPOSE, { sub, goneAt: timestampNow() }, LIFE_MS);
  return Promise.all((await findDeletedUserIds(db, userIds)).map(sign));
};

// The bowls stay: a person who has signed in since may keep their new diary under the same id.
export const repeatDeletions = async ({ db, secret }, proofs) => {
  for (const proof of proofs) {
    const claims = await readToken(secret, PURPOSE, proof);
    if (!claims) continue;
    for (const other of await listConnections(db, claims.sub)) {
      await removeFriendship(db, claims.sub, other.id, claims.goneAt);
    }
  }
};
