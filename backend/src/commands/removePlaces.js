import { withStorage } from "../repositories/storage.js";
import { listNameOf, removeList } from "../services/placeImportService.js";

export const usage = "remove-places LIST";
export const summary = "Take an imported list out of the place search. LIST is its file's name";
export const operands = ["LIST"];

export const run = async ({ settings, operands: [file] }) => {
  const { removed, kept } = await withStorage(settings, ({ db }) =>
    removeList(db, listNameOf(file)),
  );
  console.log(`Removed: ${removed}. Kept for other lists: ${kept}.`);
};
