import { OperatorError } from "../errors/errors.js";
import {
  deleteFriendship,
  findFriendship,
  listConnections,
  reassignFriendship,
} from "../repositories/friendshipRepository.js";
import { reassignKeptPhotos } from "../repositories/keptPhotoRepository.js";
import { reassignPhotos } from "../repositories/photoRepository.js";
import { reassignRecords } from "../repositories/recordRepository.js";
import {
  deleteUserRow,
  findUser,
  lockUser,
  changeAccount,
} from "../repositories/accountRepository.js";
import { readInPages } from "../repositories/tableCopy.js";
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

const giveSignIn = async (transaction, local, { googleSub, displayName, avatarUrl }) => {
  await reassignKeptPhotos(transaction, local.googleSub, googleSub);
  await changeAccount(transaction, local.id, { googleSub, displayName, avatarUrl });
};

// The local account survives, with the friend code that its friends know. It takes over the Google
// sign-in and all that the Google account held.
const joinAccounts = async (transaction, local, google) => {
  const localChanges = await lockUser(transaction, local.id);
  const googleChanges = await lockUser(transaction, google.id);
  await reassignRecords(transaction, google.id, local.id, localChanges);
  await reassignPhotos(transaction, google.id, local.id);
  await moveFriendships(transaction, google.id, local.id);
  await deleteUserRow(transaction, google.id);
  await changeAccount(transaction, local.id, { changeCount: localChanges + googleChanges });
  await giveSignIn(transaction, local, google);
};

export const moveToGoogleAccount = async ({ db }, localName, googleFriendCode) => {
  const local = await findUser(db, { googleSub: localSubjectOf(localName) });
  if (!local) throw new OperatorError(`There is no local account named "${localName}"`);
  const google = await findUserByCode(db, googleFriendCode);
  if (!google || isLocalSubject(google.googleSub)) {
    throw new OperatorError(`No Google account has the friend code ${googleFriendCode}`);
  }
  await writeAsUser(db, local.id, (transaction) => joinAccounts(transaction, local, google));
  return google.displayName;
};

// Makes in a backup's working copy the moves that were made since. Says whether there were any.
export const repeatMoves = async (replaced, backup) => {
  let hasMoved = false;
  for await (const users of readInPages(backup, "users")) {
    for (const local of users.filter(({ googleSub }) => isLocalSubject(googleSub))) {
      const moved = await findUser(replaced, { id: local.id });
      if (!moved || moved.googleSub === local.googleSub) continue;
      const google = await findUser(backup, { googleSub: moved.googleSub });
      await (google ? joinAccounts(backup, local, google) : giveSignIn(backup, local, moved));
      hasMoved = true;
    }
  }
  return hasMoved;
};
