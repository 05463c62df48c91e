import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform } from "react-native";

// Without a key Android's map crashes, and Expo Go carries an older build of the native map.
export const hasGoogleTiles = () =>
  Boolean(Constants.expoConfig?.extra?.hasGoogleMaps?.[Platform.OS]) &&
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;
