import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

// Gives {name, size, read(offset, length), discard()}, or null if the user chose nothing.
// Any type is offered, as phones disagree about those of CSV and Markdown.
export const pickFile = async () => {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    read: async (offset, length) => {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    discard: () => copy.exists && copy.delete(),
  };
};
