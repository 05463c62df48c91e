import { randomInt } from "node:crypto";
import { createFriendCode } from "@ramen-log/domain/friends/friendCode";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { cutToLength, isStorableText } from "@ramen-log/domain/text/length";
import { HttpError } from "../errors/errors.js";
import { deleteKeptPhotosOf } from "../repositories/keptPhotoRepository.js";
import { removePhotoFiles } from "../repositories/photoFileRepository.js";
import { listPhotoFiles } from "../repositories/photoRepository.js";
import {
  deleteUserRow,
  findDeletedUserIds,
  findUser,
  insertUser,
  refreshProfile,
  rememberDeletedUsers,
} from "../repositories/accountRepository.js";
import { noteRemovals, wasRemoved } from "../repositories/removalRepository.js";
import { timestampNow } from "../utils/time.js";
import { deriveBytes } from "../utils/tokens.js";
import { writeAsUser } from "./sessionService.js";

const STAND_IN_NAME = "Ramen lover";

const profileFrom = ({ name, picture }) => ({
  displayName:
    (isStorableText(name) && cutToLength(name.trim(), LIMITS.displayName).trim()) || STAND_IN_NAME,
  avatarUrl: isStorableText(picture) && picture.startsWith("https://") ? picture : null,
});

// Deriving the id lets someone who joined after the last backup get the same one after a restore.
const deriveUserId = (secret, googleSub, attempt) =>
  deriveBytes(secret, "user id", googleSub, attempt)
    .toString("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

// The ids of this person's deleted and removed accounts, and last the id that is not used up.
export const listIdsOf = async (db, secret, googleSub) => {
  const ids = [];
  for (let attempt = 0; ; attempt += 1) {
    const id = deriveUserId(secret, googleSub, attempt);
    // move-account gives a local name's id to a Google account.
    const holder = await findUser(db, { id });
    if (holder && holder.googleSub !== googleSub) continue;
    ids.push(id);
    const isUsedUp = (await findDeletedUserIds(db, [id])).length > 0 || (await wasRemoved(db, id));
    if (!isUsedUp) return ids;
  }
};

export const findOrCreateAccount = async ({ db, secret, settings }, claims) => {
  const googleSub = claims.sub;
  const profile = profileFrom(claims);
  for (;;) {
    const known = await refreshProfile(db, googleSub, profile);
    if (known) return known;
    if (!settings.isSignUpOpen) {
      throw new HttpError(403, "sign_up_closed", "This server takes no new accounts.");
    }
    const created = await insertUser(db, {
      id: (await listIdsOf(db, secret, googleSub)).at(-1),
      googleSub,
      ...profile,
      friendCode: createFriendCode(randomInt),
      createdAt: timestampNow(),
    });
    if (created) return created;
  }
};

export const findDeletedAccounts = ({ db }, userIds) => findDeletedUserIds(db, userIds);

export const listDeletedIdsOf = async ({ db, secret }, googleSub) =>
  findDeletedUserIds(db, await listIdsOf(db, secret, googleSub));

// `remember(transaction, googleSub)` notes what else must outlive the account.
const deleteAllOf = async ({ db, photoFolder }, userId, remember) => {
  const photos = await writeAsUser(db, userId, async (transaction) => {
    const { googleSub } = await findUser(transaction, { id: userId });
    const files = await listPhotoFiles(transaction, userId);
    await remember?.(transaction, googleSub);
    await noteRemovals(transaction, "users", (eb) => eb("id", "=", userId));
    await deleteUserRow(transaction, userId);
    return [...files, ...(await deleteKeptPhotosOf(transaction, [googleSub]))];
  });
  await removePhotoFiles(photoFolder, photos);
};

// The owner's own deletion. Their devices erase the journals of every id that the person has had.
export const eraseAccount = (context, userId) =>
  deleteAllOf(context, userId, async (transaction, googleSub) => {
    const ids = await listIdsOf(transaction, context.secret, googleSub);
    await rememberDeletedUsers(transaction, [userId, ...ids]);
  });

// The operator's removal. It signs the devices out, and leaves them the last copy of the diary.
export const removeAccount = (context, userId) => deleteAllOf(context, userId);
