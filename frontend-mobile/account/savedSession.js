import AsyncStorage from "@react-native-async-storage/async-storage";
import { jwtDecode } from "jwt-decode";

import { SERVER_URL } from "@/config/server";
import { forgetSecret, readSecret, saveSecret } from "@/device/secrets";

// The profile is kept apart from the token because iOS's keychain outlives the app:
// a fresh install finds no profile, and so starts signed out.
const PROFILE = "profile";
const TOKEN = "token";

export const readSavedSession = async () => {
  const [profileText, token] = await Promise.all([
    AsyncStorage.getItem(PROFILE),
    readSecret(TOKEN),
  ]);
  const profile = JSON.parse(profileText);
  // A token is never shown to a server that did not issue it.
  if (!token || !profile || profile.serverUrl !== SERVER_URL) return null;
  // One tab may have renewed its token after another signed in as someone else.
  return jwtDecode(token).sub === profile.user.id ? { token, user: profile.user } : null;
};

// The token that an earlier install left in the keychain, if any.
export const readStrayToken = async () =>
  (await AsyncStorage.getItem(PROFILE)) ? null : readSecret(TOKEN);

export const saveToken = (token) => saveSecret(TOKEN, token);

// In this order, an interruption cannot pair one account's token with another's profile.
export const saveSession = async ({ token, user }) => {
  await AsyncStorage.removeItem(PROFILE);
  await saveToken(token);
  await AsyncStorage.setItem(PROFILE, JSON.stringify({ serverUrl: SERVER_URL, user }));
};

export const forgetSession = () =>
  Promise.all([AsyncStorage.removeItem(PROFILE), forgetSecret(TOKEN)]);
