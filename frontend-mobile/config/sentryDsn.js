import Constants from "expo-constants";

export const readSentryDsn = async () => Constants.expoConfig.extra.sentryDsn;
