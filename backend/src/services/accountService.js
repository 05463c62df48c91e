import { randomInt } from "node:crypto";
import { createFriendCode } from "@ramen-log/domain/friends/friendCode";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { cutToLength, isStorableText } from "@ramen-log/domain/text/length";
import { removePhotoFiles } from "../repositories/photoFileRepository.js";
import { listPhotoFiles } from "../repositories/photoRepository.js";
import {
  deleteUserRow,
  findUser,
  insertUser,
  rememberDeletedUser,
  refreshProfile,
  wasUserDeleted,
} from "../repositories/accountRepository.js";
import { timestampNow } from "../utils/time.js";
import { deriveBytes } from "../utils/tokens.js";
import { writeAsUser } from "./sessionService.js";

const STAND_IN_NAME = "Ramen lover";

const profileFrom = ({ name, picture }) => ({
  displayName:
    (isStorableText(name) && cutToLength(name.trim(), LIMITS.displayName).trim()) || STAND_IN_NAME,
  avatarUrl: isStorableText(picture) && picture.startsWith("https://") ? picture : null,
});

// A phone files its journal under the user id. Deriving the id lets someone who joined after the
// last backup get the same one, and so their bowls, after a restore.
const deriveUserId = (secret, googleSub, attempt) =>
  deriveBytes(secret, "user id", googleSub, attempt)
    .toString("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

export const findOrCreateAccount = async ({ db, secret }, claims) => {
  const googleSub = claims.sub;
  const profile = profileFrom(claims);
  for (let attempt = 0; ; attempt += 1) {
    const known = await refreshProfile(db, googleSub, profile);
    if (known) return known;

    const id = deriveUserId(secret, googleSub, attempt);
    if (await wasUserDeleted(db, id)) continue;
    const created = await insertUser(db, {
      id,
      googleSub,
      ...profile,
      friendCode: createFriendCode(randomInt),
      createdAt: timestampNow(),
    });
    if (created) return created;
  }
};

const firstLiveId = async (db, secret, googleSub) => {
  for (let attempt = 0; ; attempt += 1) {
    const id = deriveUserId(secret, googleSub, attempt);
    if (!(await wasUserDeleted(db, id))) return id;
  }
};

export const eraseAccount = async ({ db, photoFolder, secret }, userId) => {
  const photos = await writeAsUser(db, userId, async (transaction) => {
    const files = await listPhotoFiles(transaction, userId);
    const { googleSub } = await findUser(transaction, { id: userId });
    // An account that was moved to Google had a second id, whose journal must not come back.
    const ids = new Set([userId, await firstLiveId(transaction, secret, googleSub)]);
    await deleteUserRow(transaction, userId);
    for (const id of ids) await rememberDeletedUser(transaction, id);
    return files;
  });
  await removePhotoFiles(photoFolder, photos);
};
