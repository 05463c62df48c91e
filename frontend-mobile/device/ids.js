import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// uuid would look for a global `crypto`, which phones lack.
export const newId = () => v4({ random: getRandomBytes(16) });
