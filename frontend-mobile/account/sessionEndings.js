import AsyncStorage from "@react-native-async-storage/async-storage";
import { jwtDecode } from "jwt-decode";

import { endSessionApi, signOutApi } from "@/api/account";
import { createClient } from "@/api/client";
import { SERVER_URL } from "@/config/server";

// A session that the server has yet to end is noted by its id, which can do nothing but end it.
// These calls never fail: the note stays for the next try.
const NOTE_PREFIX = `sessionToEnd/${SERVER_URL}/`;

const noteOf = (token) => `${NOTE_PREFIX}${jwtDecode(token).sid}`;

export const noteSessionToEnd = (token) => AsyncStorage.setItem(noteOf(token), "yes");

export const endSession = (token) =>
  Promise.all([
    noteSessionToEnd(token),
    signOutApi(createClient({ serverUrl: SERVER_URL, getToken: () => token })),
  ])
    .then(() => AsyncStorage.removeItem(noteOf(token)))
    .catch(() => {});

const endByNote = async (note) => {
  await endSessionApi(createClient({ serverUrl: SERVER_URL }), note.slice(NOTE_PREFIX.length));
  await AsyncStorage.removeItem(note);
};

export const endNotedSessions = () =>
  AsyncStorage.getAllKeys()
    .then((keys) => Promise.all(keys.filter((key) => key.startsWith(NOTE_PREFIX)).map(endByNote)))
    .catch(() => {});
