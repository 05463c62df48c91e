import { randomInt } from "node:crypto";
import { tidyFriendCode } from "@ramen-log/domain/friends/friendCode";
import { MINUTE_MS } from "../config/limits.js";

const MAX_WRONG_TRIES = 10;
const WRONG_TRY_LIFE_MS = 10 * MINUTE_MS;

// Wrong tries count together, since anyone on the network can take another address.
export const createPairing = () => {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  let wrongTries = [];

  const findProblem = (typed) => {
    wrongTries = wrongTries.filter((triedAt) => triedAt > Date.now() - WRONG_TRY_LIFE_MS);
    if (wrongTries.length >= MAX_WRONG_TRIES) return "tooManyTries";
    if (tidyFriendCode(typed) === code) return undefined;
    wrongTries.push(Date.now());
    return "wrongCode";
  };

  return { code, findProblem };
};
