import { OperatorError } from "../errors/errors.js";
import { withStorage } from "../repositories/storage.js";
import { importPlaces, readPlaceFile } from "../services/placeImportService.js";

export const usage = "import-places FILE [--encoding NAME] [--credit TEXT]";
export const summary = "Add the shops in a CSV or GeoJSON file to the place search";
export const operands = ["FILE"];
export const options = {
  encoding: { type: "string", default: "utf-8" },
  credit: { type: "string" },
};

export const run = async ({ settings, operands: [file], options: { encoding, credit } }) => {
  const { places, skipped, credit: ownCredit } = await readPlaceFile(file, encoding);
  for (const { where, cause } of skipped) console.log(`Skipped ${where}: ${cause}`);
  if (places.length === 0) throw new OperatorError("The file holds no usable shop");

  const keptCredit = (credit ?? ownCredit)?.trim() || null;
  const added = await withStorage(settings, ({ db }) => importPlaces(db, places, keptCredit));
  console.log(
    `Added: ${added}. Already known: ${places.length - added}. Skipped: ${skipped.length}.`,
  );
  if (keptCredit) console.log(`Version info will show: ${keptCredit}`);
  else console.log("The list has no credit. If its licence asks for one, run again with --credit.");
};
