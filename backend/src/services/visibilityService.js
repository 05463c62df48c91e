import { setImmediate as letOthersRun } from "node:timers/promises";
import { isAtHome } from "@ramen-log/domain/records/atHome";
import { FIELD_DEFAULTS, LIMITS, SHARED_FIELDS, groupOf } from "@ramen-log/domain/records/fields";
import { FAVOURITES_FOR_FRIENDS, HOME_POSITIONS } from "../config/limits.js";
import { HttpError } from "../errors/errors.js";
import { findFriendship } from "../repositories/friendshipRepository.js";
import {
  countThatFit,
  listHomePositions,
  readSelection,
  selectFavouritesAndRecent,
  selectionNamesPhoto,
} from "../repositories/sharedRecordRepository.js";

const BOWLS_PER_STEP = 50;
const NO_PLACE = Object.fromEntries(groupOf("lat").map((field) => [field, FIELD_DEFAULTS[field]]));

const notVisible = () => new HttpError(403, "not_visible", "This is not shared with you.");

// The one rule: an accepted friend sees the owner's favourites and most recent bowls.
const selectShared = async (db, viewerId, ownerId) => {
  const isAllowed =
    viewerId === ownerId || (await findFriendship(db, viewerId, ownerId))?.status === "accepted";
  if (!isAllowed) throw notVisible();
  return selectFavouritesAndRecent(db, ownerId, LIMITS.recentForFriends);
};

const sharedFormOf = (record, ownerId, homes) => {
  const { id, createdAt, updatedAt } = record;
  const shared = { id, ownerId, createdAt, updatedAt, deletedAt: null };
  for (const field of SHARED_FIELDS) shared[field] = record[field] ?? FIELD_DEFAULTS[field];
  if (isAtHome(record, homes)) return { ...shared, ...NO_PLACE, atHome: true };
  // With more homes than were read, any position but a listing's may be next to one.
  return homes.length === HOME_POSITIONS && !record.placeId ? { ...shared, ...NO_PLACE } : shared;
};

export const readSharedRecords = async ({ db }, viewerId, ownerId) => {
  const selections = await selectShared(db, viewerId, ownerId);
  const count = await countThatFit(selections.favourites, FAVOURITES_FOR_FRIENDS);
  const favourites = await readSelection(selections.favourites.limit(count + 1));
  const recent = await readSelection(selections.recent);
  const homes = await listHomePositions(db, ownerId, HOME_POSITIONS);

  const share = async (records) => {
    const shared = [];
    for (const record of records) {
      shared.push(sharedFormOf(record, ownerId, homes));
      if (shared.length % BOWLS_PER_STEP === 0) await letOthersRun();
    }
    return shared;
  };
  return {
    favourites: await share(favourites.slice(0, count)),
    recent: await share(recent),
    ...(favourites.length > count && { moreFavourites: true }),
  };
};

export const requireVisiblePhoto = async ({ db }, viewerId, { key, ownerId }) => {
  if (viewerId === ownerId) return;
  for (const selection of Object.values(await selectShared(db, viewerId, ownerId))) {
    if (await selectionNamesPhoto(db, selection, key)) return;
  }
  throw notVisible();
};
