import { withExistingStorage } from "../repositories/storage.js";
import { moveToGoogleAccount } from "../services/accountMoveService.js";

export const usage = "move-account NAME FRIEND_CODE";
export const summary = "Give the local account NAME to the Google account that has FRIEND_CODE";
export const operands = ["NAME", "FRIEND_CODE"];

export const run = async ({ settings, operands: [name, code] }) => {
  const googleName = await withExistingStorage(settings, (storage) =>
    moveToGoogleAccount(storage, name, code),
  );
  console.log(`Moved "${name}" to the Google account of ${googleName}, who should sign in again`);
};
