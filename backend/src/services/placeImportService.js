import { randomUUID } from "node:crypto";
import { nameKey } from "@ramen-log/domain/text/fold";
import { OperatorError } from "../errors/errors.js";
import {
  insertImport,
  insertPlaces,
  readListFile,
  readPlacesInPages,
} from "../repositories/placeRepository.js";
import { timestampNow } from "../utils/time.js";
import { positionKey, readPlaceList } from "./placeLists/placeList.js";

const MAX_FILE_MB = 100;

const decode = (bytes, encoding) => {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(
      `The file cannot be read as ${encoding}. Name its encoding with --encoding, ` +
        "such as shift_jis (Japanese Excel), utf-16 or windows-1252",
    );
  }
};

export const readPlaceFile = async (file, encoding) => {
  const bytes = await readListFile(file, MAX_FILE_MB * 2 ** 20);
  if (!bytes) throw new OperatorError(`The file is over ${MAX_FILE_MB} MB. Import it in parts`);
  return readPlaceList(decode(bytes, encoding));
};

// Saving a list again can change a name's spaces, quotes or width, and with them its id.
const shopKeyOf = (place) => `${positionKey(place)} ${nameKey(place.name)}`;

const withoutKnownShops = async (db, places) => {
  const unknown = new Map(places.map((place) => [shopKeyOf(place), place]));
  for await (const page of readPlacesInPages(db)) {
    for (const place of page) unknown.delete(shopKeyOf(place));
  }
  return [...unknown.values()];
};

// All or nothing. Gives the number of places that were new.
export const importPlaces = async (db, places, credit) => {
  const unknown = await withoutKnownShops(db, places);
  // In one order, so that two imports at once cannot deadlock.
  unknown.sort((a, b) => (a.id < b.id ? -1 : 1));
  return db.transaction().execute(async (tx) => {
    const added = await insertPlaces(tx, unknown);
    if (added > 0 || credit) {
      await insertImport(tx, { id: randomUUID(), credit, importedAt: timestampNow() });
    }
    return added;
  });
};
