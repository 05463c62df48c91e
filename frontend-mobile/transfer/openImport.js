import { strFromU8 } from "fflate";
import memoize from "lodash/memoize";

import { findListEntry, openArchive } from "@/transfer/archive/importArchive";
import { FILE_LIMITS, FileError, requireAtMost } from "@/transfer/refusals";
import { openSheet } from "@/transfer/sheet/importSheet";
import { isWorkbook, readTextFile, readWorkbookFile } from "@/transfer/sheet/sheetFiles";
import { openZip } from "@/transfer/zip";

const ZIP_START = "PK\x03\x04";
// Asking for these files' encoding would only mislead.
const OTHER_FILES = /\.(xlsx?|numbers|docx?|pdf|json|jpe?g|png|heic|zip)$/i;

// `file` is what device/filePicker gives. Refuses it with a FileError, or gives:
//   preview(choices)    {added, updated?, known, skipped, bowls, sheet?}, and changes nothing
//   run(choices, task)  imports all of it or nothing, and gives the same counts with its `id`
//   isText              whether `choices.encoding` matters
export const openImport = async (account, file) => {
  const isZip = strFromU8(await file.read(0, ZIP_START.length), true) === ZIP_START;
  const zip = isZip && (await openZip(file));
  if (zip && findListEntry(zip)) return openArchive(account, file, zip);
  if (zip ? !isWorkbook(zip) : OTHER_FILES.test(file.name)) throw new FileError("other_file");

  requireAtMost(file.size, FILE_LIMITS.sheetMb, "sheet_too_big");
  if (zip) {
    const table = await readWorkbookFile(zip);
    return openSheet(account, file, () => table);
  }
  const bytes = await file.read(0, file.size);
  const tableFor = memoize((encoding) => readTextFile(bytes, encoding));
  return { ...openSheet(account, file, tableFor), isText: true };
};
