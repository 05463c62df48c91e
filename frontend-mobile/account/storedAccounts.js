// The accounts that have a journal and photos on this device, whether or not they are signed in.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { jwtDecode } from "jwt-decode";
import union from "lodash/union";
import pLimit from "p-limit";

import { noteDeletedAccount } from "@/account/deletionProofs";
import { findDeletedAccountsApi } from "@/api/account";
import { createClient } from "@/api/client";
import { SERVER_URL } from "@/config/server";
import { openJournal } from "@/database/journal";
import { copyJournal } from "@/database/journalCopy";
import { openPhotoFolder } from "@/device/photoFolder";
import { deleteSqlite, openSqlite } from "@/device/sqlite";
import { openAccountFolders } from "@/photos/accountFolders";

// Each has a note under its user id. It holds the token's `person`: a hash of who the sign-in
// provider says the user is, which stays the same when a server gives them another id.
const NOTE_PREFIX = `storedAccount/${SERVER_URL}/`;

export const accountKeyOf = (userId) => `${SERVER_URL.replace(/[^a-z0-9]+/gi, "-")}-${userId}`;

const foldersOf = (userId) =>
  openAccountFolders((name) => openPhotoFolder(accountKeyOf(userId), name));

// Writes only what is new, so that a full disk does not keep a journal from opening.
export const noteAccount = async (token) => {
  const { sub, person } = jwtDecode(token);
  const [key, note] = [`${NOTE_PREFIX}${sub}`, JSON.stringify({ person })];
  if ((await AsyncStorage.getItem(key)) !== note) await AsyncStorage.setItem(key, note);
};

const listAccountsExcept = async (exceptId) => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NOTE_PREFIX));
  const read = async (key) => ({
    userId: key.slice(NOTE_PREFIX.length),
    ...JSON.parse(await AsyncStorage.getItem(key)),
  });
  return (await Promise.all(keys.map(read))).filter(({ userId }) => userId !== exceptId);
};

// The note goes last, so that an erasure which is cut short starts again.
export const deleteJournal = async (userId) => {
  await deleteSqlite(accountKeyOf(userId));
  await AsyncStorage.removeItem(`${NOTE_PREFIX}${userId}`);
};

const eraseAccount = async (userId) => {
  await foldersOf(userId).erase();
  // expo-sqlite refuses to delete a database that does not exist.
  await (await openSqlite(accountKeyOf(userId))).close();
  await deleteJournal(userId);
};

const movePhotos = async (fromId, toId) => {
  const [from, to] = [foldersOf(fromId), foldersOf(toId)];
  for (const folder of ["own", "originals"]) {
    for (const name of await from[folder].names()) {
      if (!(await to[folder].has(name)))
        await to[folder].adopt(name, await from[folder].file(name));
      await from[folder].remove(name);
    }
  }
};

// Moves into `journal` all that the token's person has here under other ids. Call it before the
// account's photos are opened: their sweep would remove files that the journal does not name yet.
export const mergeEarlierAccounts = async (journal, token) => {
  const { sub, person } = jwtDecode(token);
  for (const earlier of await listAccountsExcept(sub)) {
    if (!person || earlier.person !== person) continue;
    await movePhotos(earlier.userId, sub);
    const source = await openJournal(await openSqlite(accountKeyOf(earlier.userId)));
    await copyJournal(source, journal).finally(source.close);
    await eraseAccount(earlier.userId);
  }
};

const oneAtATime = pLimit(1);

// Erases the accounts that were deleted while they were signed out here. `session` is the one that
// is signed in or about to be, if any. A sign-in also names deleted accounts that have no note.
export const eraseDeletedAccounts = (session) =>
  oneAtATime(async () => {
    const userIds = (await listAccountsExcept(session?.user.id)).map(({ userId }) => userId);
    const deletedIds = await findDeletedAccountsApi(
      createClient({ serverUrl: SERVER_URL }),
      userIds,
    );
    for (const userId of union(deletedIds, session?.deletedUserIds)) {
      await noteDeletedAccount(userId);
      await eraseAccount(userId);
    }
  });
