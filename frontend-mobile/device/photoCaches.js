import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

// Where Expo's modules put a picture before the app takes it. A kill can leave one there.
const HANDOVER_FOLDERS = ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker", "Sharing"];

export const clearHandovers = async () =>
  HANDOVER_FOLDERS.map((name) => new Directory(Paths.cache, name))
    .filter((folder) => folder.exists)
    .forEach((folder) => folder.delete());

export const clearPhotoCaches = async () => {
  await clearHandovers();
  await Image.clearMemoryCache();
};
