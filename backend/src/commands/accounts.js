import { MB } from "../config/limits.js";
import { OperatorError } from "../errors/errors.js";
import { withExistingStorage } from "../repositories/storage.js";
import { moveToGoogleAccount } from "../services/accountMoveService.js";
import { removeAccount } from "../services/accountService.js";
import { findUserByCode } from "../services/friendshipService.js";
import { listAccountsBySize } from "../services/quotaService.js";

// Users choose their names, and a terminal would obey the control characters in one.
const printable = (name) => name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, " ");

const printRow = (code, joined, figures, name) =>
  console.log(
    [code.padEnd(8), joined.padEnd(10), ...figures.map((one) => `${one}`.padStart(7)), name].join(
      "  ",
    ),
  );

export const list = {
  usage: "list-accounts",
  summary: "List the accounts with their friend codes and sizes, the largest first",
  run: async ({ settings }) => {
    const accounts = await withExistingStorage(settings, listAccountsBySize);
    printRow("Code", "Joined", ["Bowls", "Photos", "MiB"], "Name");
    for (const { friendCode, createdAt, bowls, photos, bytes, displayName } of accounts) {
      const figures = [bowls, photos, (bytes / MB).toFixed(1)];
      printRow(friendCode, createdAt.slice(0, 10), figures, printable(displayName));
    }
  },
};

export const remove = {
  usage: "remove-account FRIEND_CODE",
  summary: "Erase that account from the server. Its devices are signed out and keep their diary",
  operands: ["FRIEND_CODE"],
  run: ({ settings, operands: [code] }) =>
    withExistingStorage(settings, async (storage) => {
      const user = await findUserByCode(storage.db, code);
      if (!user) throw new OperatorError(`No account has the friend code ${code}`);
      await removeAccount(storage, user.id);
      console.log(`Removed the account of ${printable(user.displayName)}`);
      if (settings.isSignUpOpen) console.log("They can join again unless SIGN_UP is closed");
    }),
};

export const move = {
  usage: "move-account NAME FRIEND_CODE",
  summary: "Give the local account NAME to the Google account that has FRIEND_CODE",
  operands: ["NAME", "FRIEND_CODE"],
  run: async ({ settings, operands: [name, code] }) => {
    const owner = printable(
      await withExistingStorage(settings, (storage) => moveToGoogleAccount(storage, name, code)),
    );
    console.log(`Moved "${name}" to the Google account of ${owner}, who should sign in again`);
  },
};
