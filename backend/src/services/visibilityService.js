import { LIMITS } from "@ramen-log/domain/records/fields";
import { HttpError } from "../errors/errors.js";
import { findFriendship } from "../repositories/friendshipRepository.js";
import {
  readSelection,
  selectFavouritesAndRecent,
  selectionNamesPhoto,
} from "../repositories/recordRepository.js";

const notVisible = () => new HttpError(403, "not_visible", "This is not shared with you.");

// The one rule: an accepted friend sees the owner's favourites and most recent bowls.
const selectShared = async (db, viewerId, ownerId) => {
  const isAllowed =
    viewerId === ownerId || (await findFriendship(db, viewerId, ownerId))?.status === "accepted";
  if (!isAllowed) throw notVisible();
  return selectFavouritesAndRecent(db, ownerId, LIMITS.recentForFriends);
};

export const readSharedRecords = async ({ db }, viewerId, ownerId) => {
  const { favourites, recent } = await selectShared(db, viewerId, ownerId);
  const read = async (selection) =>
    (await readSelection(selection)).map(({ editedAt, ...record }) => ({ ...record, ownerId }));
  return { favourites: await read(favourites), recent: await read(recent) };
};

export const requireVisiblePhoto = async ({ db }, viewerId, { key, ownerId }) => {
  if (viewerId === ownerId) return;
  for (const selection of Object.values(await selectShared(db, viewerId, ownerId))) {
    if (await selectionNamesPhoto(db, selection, key)) return;
  }
  throw notVisible();
};
