import { File } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

import { AppError } from "@/utils/errors";

const ANDROID_13 = 33;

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

// Neither call names a kind of media to read: the app needs none, and Android's Expo Go refuses it.
const readPermission = () => getPermissionsAsync(true, []);
const requestPermission = () => requestPermissionsAsync(true, []);

// Android blanks a photo's position unless the app holds ACCESS_MEDIA_LOCATION. It is asked for
// once, and picking goes on whatever the answer.
const askForPositions = async () => {
  if ((await readPermission()).status === "undetermined") await requestPermission();
};

// At full quality the system's picker passes the files on untouched.
export const pickPhotos = async (limit) => {
  const isAndroid = Platform.OS === "android";
  if (isAndroid) await askForPositions();
  return picksOf(
    await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      // Android would drop the photos past a limit without a word.
      selectionLimit: isAndroid ? 0 : limit,
      // Android's newer picker removes positions, and takes only about a hundred photos.
      legacy: true,
      quality: 1,
      preferredAssetRepresentationMode: "current",
    }),
  );
};

// Android may end the app while its picker is open, and then holds the choice for the next start.
export const takeInterruptedPicks = async () => picksOf(await getPendingResultAsync());

export const saveToLibrary = async (uri) => {
  // From Android 13, saving needs no permission, and the request would be about positions.
  const needsPermission = Platform.OS !== "android" || Platform.Version < ANDROID_13;
  if (needsPermission && !(await requestPermission()).granted) throw new AppError("library_denied");
  await Asset.create(uri);
};
