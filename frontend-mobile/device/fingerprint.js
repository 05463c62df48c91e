import { CryptoDigestAlgorithm, digest } from "expo-crypto";

// Equal for equal bytes, whatever the file is called.
export const fingerprintOf = async (bytes) =>
  new Uint32Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 4).join("-");
