import { withStorage } from "../repositories/storage.js";
import { describeLists } from "../services/placeImportService.js";

export const usage = "list-places";
export const summary = "Show the imported shop lists, with their sizes and credits";

export const run = async ({ settings }) =>
  console.log(await withStorage(settings, ({ db }) => describeLists(db)));
