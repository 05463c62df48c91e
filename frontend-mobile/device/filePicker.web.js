import { getDocumentAsync } from "expo-document-picker";

export const pickFile = async () => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  const { name, size, file, uri } = asset;
  return {
    name,
    size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
};
