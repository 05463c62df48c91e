import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { v4, v7 } from "uuid";

// uuid would look for a global `crypto`, which phones lack. In Expo Go, getRandomBytes would
// fall back on Math.random.
const randomBytes = () => getRandomValues(new Uint8Array(16));

export const newId = () => v4({ random: randomBytes() });

// These rise with time, so a batch of bowls rewrites few pages of each index of ids.
export const newBowlId = () => v7({ random: randomBytes() });

// Equal for equal bytes, whatever the file is called.
export const fingerprintOf = async (bytes) =>
  new Uint32Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 4).join("-");
