import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";

export const KINDS = Object.keys(PHOTO_SIZES);

// A folder's pictures by key and kind. `prefix` keeps one friend's apart from another's.
export const photoFilesIn = (folder, prefix = "") => {
  const nameOf = (key, kind) => `${prefix}${key}.${kind}.jpg`;
  return {
    write: (key, kind, bytes) => folder.write(nameOf(key, kind), bytes),
    has: (key, kind) => folder.has(nameOf(key, kind)),
    read: (key, kind) => folder.read(nameOf(key, kind)),
    file: (key, kind) => folder.file(nameOf(key, kind)),
    formPart: (key, kind) => folder.formPart(nameOf(key, kind)),
    uri: (key, kind) => folder.uri(nameOf(key, kind)),
    remove: (key) => Promise.all(KINDS.map((kind) => folder.remove(nameOf(key, kind)))),
    keys: async () => {
      const names = (await folder.names()).filter((name) => name.startsWith(prefix));
      return [...new Set(names.map((name) => name.slice(prefix.length).split(".")[0]))];
    },
  };
};
