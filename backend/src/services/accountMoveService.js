import { OperatorError } from "../errors/errors.js";
import {
  deleteFriendship,
  findFriendship,
  listConnections,
  reassignFriendship,
} from "../repositories/friendshipRepository.js";
import { reassignPhotos } from "../repositories/photoRepository.js";
import { reassignRecords } from "../repositories/recordRepository.js";
import {
  deleteUserRow,
  findUser,
  lockUser,
  changeAccount,
} from "../repositories/accountRepository.js";
import { isLocalSubject, localSubjectOf } from "../utils/subjects.js";
import { findUserByCode } from "./friendshipService.js";
import { writeAsUser } from "./sessionService.js";

const moveFriendships = async (transaction, fromId, toId) => {
  for (const { id: otherId } of await listConnections(transaction, fromId)) {
    const existing = await findFriendship(transaction, toId, otherId);
    if (otherId === toId || existing?.status === "accepted") continue;
    await deleteFriendship(transaction, toId, otherId);
    await reassignFriendship(transaction, otherId, fromId, toId);
  }
};

// The local account is the one that survives, because phones file their journals, unsynced bowls
// included, under its id. It takes over the Google sign-in and all that the Google account held.
export const moveToGoogleAccount = async ({ db }, localName, googleFriendCode) => {
  const local = await findUser(db, { googleSub: localSubjectOf(localName) });
  if (!local) throw new OperatorError(`There is no local account named "${localName}"`);
  const google = await findUserByCode(db, googleFriendCode);
  if (!google || isLocalSubject(google.googleSub)) {
    throw new OperatorError(`No Google account has the friend code ${googleFriendCode}`);
  }

  await writeAsUser(db, local.id, async (transaction, localChanges) => {
    const googleChanges = await lockUser(transaction, google.id);
    await reassignRecords(transaction, google.id, local.id, localChanges);
    await reassignPhotos(transaction, google.id, local.id);
    await moveFriendships(transaction, google.id, local.id);
    await deleteUserRow(transaction, google.id);
    const { googleSub, displayName, avatarUrl } = google;
    const changeCount = localChanges + googleChanges;
    await changeAccount(transaction, local.id, { googleSub, displayName, avatarUrl, changeCount });
  });
  return google.displayName;
};
