import { randomUUID } from "node:crypto";
import path from "node:path";
import { nameKey } from "@ramen-log/domain/text/fold";
import { OperatorError } from "../errors/errors.js";
import {
  deleteList,
  insertImport,
  insertListings,
  insertPlaces,
  moveListings,
  readListFile,
  readPlacesInPages,
  selectLists,
} from "../repositories/placeRepository.js";
import { timestampNow } from "../utils/time.js";
import { positionKey, readPlaceList } from "./placeLists/placeList.js";

const MAX_FILE_MB = 100;
// Holds the shops whose file is not known, until a list with a name brings them again.
const UNNAMED_LIST = "unnamed";

const decode = (bytes, encoding) => {
  try {
    // TextDecoder knows Windows' code page 932 only by its other names.
    const decoder = new TextDecoder(encoding.replace(/^cp932$/i, "ms932"), { fatal: true });
    // Unless it streams, Node 20 reads windows-1252 as Latin-1, which has no ’ or €.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new OperatorError(
      `The file cannot be read as ${encoding}. Name its encoding with --encoding, ` +
        "such as shift_jis (Japanese Excel), utf-16 or windows-1252",
    );
  }
};

export const readPlaceFile = async (file, { encoding, ramenOnly }) => {
  const bytes = await readListFile(file, MAX_FILE_MB * 2 ** 20);
  if (!bytes) throw new OperatorError(`The file is over ${MAX_FILE_MB} MB. Import it in parts`);
  return readPlaceList(decode(bytes, encoding), { ramenOnly });
};

export const listNameOf = (file) => path.basename(file).normalize("NFC");

// Saving a list again can change a name's spaces, quotes or width, and with them its id.
const shopKeyOf = (place) => `${positionKey(place)} ${nameKey(place.name)}`;

const sortOutKnownShops = async (db, places) => {
  const wanted = new Map(places.map((place) => [shopKeyOf(place), place]));
  const unknown = new Map(wanted);
  const knownIds = [];
  for await (const page of readPlacesInPages(db)) {
    for (const stored of page) {
      const key = shopKeyOf(stored);
      if (wanted.has(key)) knownIds.push(stored.id);
      unknown.delete(key);
    }
  }
  return { unknown: [...unknown.values()], knownIds };
};

const noteChange = (tx, list, credit = null) =>
  insertImport(tx, { id: randomUUID(), list, credit, importedAt: timestampNow() });

// All or nothing. Gives the number of places that were new.
export const importPlaces = async (db, places, credit, list = UNNAMED_LIST) => {
  const { unknown, knownIds } = await sortOutKnownShops(db, places);
  // In one order, so that two imports at once cannot deadlock.
  unknown.sort((a, b) => (a.id < b.id ? -1 : 1));
  const listedIds = [...knownIds, ...unknown.map(({ id }) => id)].sort();
  return db.transaction().execute(async (tx) => {
    const added = await insertPlaces(tx, unknown);
    await insertListings(tx, list, listedIds);
    if (list !== UNNAMED_LIST) await moveListings(tx, { from: UNNAMED_LIST, to: list });
    if (added > 0 || credit) await noteChange(tx, list, credit);
    return added;
  });
};

export const describeLists = async (db) => {
  const lines = (await selectLists(db)).map(({ list, shops, credits }) =>
    [`${list} (shops: ${shops})`, ...credits].join("\n  "),
  );
  return lines.join("\n") || "No list has been imported.";
};

// Gives the numbers of its shops that were `removed`, and that were `kept` for another list.
export const removeList = async (db, name) => {
  const found = (await selectLists(db)).find(({ list }) => list === name);
  if (!found) throw new OperatorError(`There is no list "${name}".\n${await describeLists(db)}`);
  return db.transaction().execute(async (tx) => {
    const removed = await deleteList(tx, name);
    await noteChange(tx, name);
    return { removed, kept: found.shops - removed };
  });
};
