import AsyncStorage from "@react-native-async-storage/async-storage";
import { jwtDecode } from "jwt-decode";

import { fetchDeletionProofsApi, repeatDeletionsApi } from "@/api/account";
import { createClient } from "@/api/client";
import { SERVER_URL } from "@/config/server";

// A deleted account leaves a note under its user id, with the server's proof of the deletion.
// These calls never fail: the note stays for the next try.
const NOTE_PREFIX = `deletedAccount/${SERVER_URL}/`;
const NO_PROOF_YET = "none";

const noteOf = (userId) => `${NOTE_PREFIX}${userId}`;

export const noteDeletedAccount = (userId) =>
  AsyncStorage.getItem(noteOf(userId))
    .then((proof) => proof ?? AsyncStorage.setItem(noteOf(userId), NO_PROOF_YET))
    .catch(() => {});

const exchangeProofs = async (notes) => {
  const client = createClient({ serverUrl: SERVER_URL });
  const [proofs, unprovenIds] = [[], []];
  for (const note of notes) {
    const proof = await AsyncStorage.getItem(note);
    if (proof === NO_PROOF_YET) unprovenIds.push(note.slice(NOTE_PREFIX.length));
    else proofs.push(proof);
  }
  await repeatDeletionsApi(client, proofs);
  for (const proof of await fetchDeletionProofsApi(client, unprovenIds)) {
    await AsyncStorage.setItem(noteOf(jwtDecode(proof).sub), proof);
  }
};

// With no journal left, nothing tells this device that the server has gone back in time.
export const repeatNotedDeletions = () =>
  AsyncStorage.getAllKeys()
    .then((keys) => exchangeProofs(keys.filter((key) => key.startsWith(NOTE_PREFIX))))
    .catch(() => {});
