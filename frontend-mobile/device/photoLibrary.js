import { File } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";

import { AppError } from "@/utils/errors";

// The picker hands over copies in the cache; `discard` removes one that was not kept.
const pickOf = ({ uri, fileName }) => {
  const copy = new File(uri);
  return {
    file: uri,
    name: fileName ?? copy.name,
    size: copy.size,
    read: () => copy.bytes(),
    discard: () => copy.exists && copy.delete(),
  };
};

const picksOf = (result) => (result?.assets ?? []).map(pickOf);

// The system's picker needs no permission. At full quality it passes the files on untouched.
export const pickPhotos = async (limit) =>
  picksOf(
    await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      quality: 1,
      preferredAssetRepresentationMode: "current",
    }),
  );

// Android may end the app while its picker is open, and then holds the choice for the next start.
export const takeInterruptedPicks = async () => picksOf(await getPendingResultAsync());

export const saveToLibrary = async (uri) => {
  // Writing needs no right to read any kind of media, and Android's Expo Go refuses a call naming one.
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) throw new AppError("library_denied");
  await Asset.create(uri);
};
