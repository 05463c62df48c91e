import { OperatorError } from "../errors/errors.js";
import { withStorage } from "../repositories/storage.js";
import { importPlaces, listNameOf, readPlaceFile } from "../services/placeImportService.js";

export const usage = "import-places FILE [--encoding NAME] [--credit TEXT] [--ramen-only]";
export const summary = "Add the shops in a CSV or GeoJSON file to the place search";
export const operands = ["FILE"];
export const options = {
  encoding: { type: "string", default: "utf-8" },
  credit: { type: "string" },
  "ramen-only": { type: "boolean" },
};

export const run = async ({ settings, operands: [file], options: given }) => {
  const { places, skipped, closed, notRamen, credit } = await readPlaceFile(file, {
    encoding: given.encoding,
    ramenOnly: given["ramen-only"],
  });
  for (const { where, cause } of skipped) console.log(`Skipped ${where}: ${cause}`);
  if (notRamen > 0) console.log(`Left out as not ramen shops: ${notRamen}.`);
  if (closed > 0) console.log(`Left out as closed: ${closed}.`);
  if (places.length === 0) throw new OperatorError("The file holds no usable shop");

  const keptCredit = (given.credit ?? credit)?.trim() || null;
  const added = await withStorage(settings, ({ db }) =>
    importPlaces(db, places, keptCredit, listNameOf(file)),
  );
  console.log(
    `Added: ${added}. Already known: ${places.length - added}. Skipped: ${skipped.length}.`,
  );
  if (keptCredit) console.log(`Version info will show: ${keptCredit}`);
  else console.log("The list has no credit. If its licence asks for one, run again with --credit.");
};
