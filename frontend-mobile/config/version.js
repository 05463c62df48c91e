import Constants from "expo-constants";

export const APP_VERSION = Constants.expoConfig.version;
export const BUILD_NUMBER = Constants.expoConfig.extra.buildNumber;
