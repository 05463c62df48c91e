import { Linking, Platform } from "react-native";

// Resolves to whether the settings opened. A page cannot open the browser's.
export const openSystemSettings = async () =>
  Platform.OS !== "web" &&
  Linking.openSettings().then(
    () => true,
    () => false,
  );
