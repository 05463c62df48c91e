import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { requireDiskSpace } from "@/device/diskSpace";

// On Android the chosen app may read a file after the sheet has closed, so files stay here until
// the next start.
const outgoingFile = (name) => {
  const folder = new Directory(Paths.cache, "Sharing");
  folder.create({ idempotent: true });
  return new File(folder, name);
};

// `file` is a file:// address. The sheet shows the file's own name, so it gets a copy called `name`.
export const shareFile = async ({ file, name, mimeType }) => {
  const named = outgoingFile(name);
  if (named.uri !== file) await new File(file).copy(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType });
};

// The share sheet is also how a phone saves a file.
export const saveFile = shareFile;

// A file that is written piece by piece. `finish` gives the `file` to save.
export const createOutgoingFile = (name) => {
  const file = outgoingFile(name);
  file.create({ overwrite: true });
  return {
    write: (bytes) => {
      requireDiskSpace();
      file.write(bytes, { append: true });
    },
    finish: () => file.uri,
    discard: () => file.exists && file.delete(),
  };
};
