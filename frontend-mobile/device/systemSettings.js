import { Linking } from "react-native";

// Resolves to whether the settings opened.
export const openSystemSettings = () =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );
