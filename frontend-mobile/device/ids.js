import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

// uuid would look for a global `crypto`, which phones lack. In Expo Go, getRandomBytes would
// fall back on Math.random.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
