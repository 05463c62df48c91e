import { OperatorError } from "../errors/errors.js";
import { withStorage } from "../repositories/storage.js";
import {
  describeLists,
  importPlaces,
  listNameOf,
  readPlaceFile,
  removeList,
} from "../services/placeImportService.js";

export const add = {
  usage: "import-places FILE [--encoding NAME] [--credit TEXT] [--ramen-only]",
  summary: "Add the shops in a CSV or GeoJSON file to the place search",
  operands: ["FILE"],
  options: {
    encoding: { type: "string", default: "utf-8" },
    credit: { type: "string" },
    "ramen-only": { type: "boolean" },
  },
  run: async ({ settings, operands: [file], options: given }) => {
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
    console.log(
      keptCredit
        ? `Version info will show: ${keptCredit}`
        : "The list has no credit. If its licence asks for one, run again with --credit.",
    );
  },
};

export const list = {
  usage: "list-places",
  summary: "Show the imported shop lists, with their sizes and credits",
  run: async ({ settings }) =>
    console.log(await withStorage(settings, ({ db }) => describeLists(db))),
};

export const remove = {
  usage: "remove-places LIST",
  summary: "Take an imported list out of the place search. LIST is its file's name",
  operands: ["LIST"],
  run: async ({ settings, operands: [file] }) => {
    const { removed, kept } = await withStorage(settings, ({ db }) =>
      removeList(db, listNameOf(file)),
    );
    console.log(`Removed: ${removed}. Kept for other lists: ${kept}.`);
  },
};
