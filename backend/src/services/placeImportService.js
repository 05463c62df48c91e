import { randomUUID } from "node:crypto";
import { OperatorError } from "../errors/errors.js";
import { insertImport, insertPlaces, readListFile } from "../repositories/placeRepository.js";
import { timestampNow } from "../utils/time.js";
import { readPlaceList } from "./placeLists/placeList.js";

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

// All or nothing. Gives the number of places that were new.
export const importPlaces = (db, places, credit) =>
  db.transaction().execute(async (tx) => {
    // In one order, so that two imports at once cannot deadlock.
    const added = await insertPlaces(
      tx,
      places.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
    );
    if (added > 0 || credit) {
      await insertImport(tx, { id: randomUUID(), credit, importedAt: timestampNow() });
    }
    return added;
  });
