import { onlineManager } from "@tanstack/react-query";
import { jwtDecode } from "jwt-decode";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { noteDeletedAccount, repeatNotedDeletions } from "@/account/deletionProofs";
import { openAccount } from "@/account/openAccount";
import {
  forgetSession,
  readSavedSession,
  readStrayToken,
  saveSession,
} from "@/account/savedSession";
import { endNotedSessions, endSession, noteSessionToEnd } from "@/account/sessionEndings";
import { eraseDeletedAccounts } from "@/account/storedAccounts";
import { deleteAccountApi } from "@/api/account";
import { noteEndings } from "@/database/serverNotes";
import { AppError } from "@/utils/errors";

const stateOf = (status, rest) => ({ status, error: null, opened: null, ...rest });

// Which account is open. When signed out, `error` is the 401 that ended the last session.
export const createAccountStore = () => {
  const store = createStore(() => stateOf("opening"));
  const show = (status, rest) => store.setState(stateOf(status, rest));

  // One account has closed before the next opens.
  const queue = pLimit(1);
  const inTurn = (step) => queue(step).catch((error) => show("failed", { error }));

  const leave = (opened, { erases = false, error = null } = {}) =>
    inTurn(async () => {
      if (store.getState().opened !== opened) return;
      // An erasure that is cut short keeps the token, whose next 401 starts it again.
      if (erases) noteDeletedAccount(opened.account.user.id).then(repeatNotedDeletions);
      else await forgetSession();
      show(erases ? "opening" : "signedOut", { error });
      await opened.close({ erases });
      if (!erases) return;
      await forgetSession();
      show("signedOut", { error });
    });

  const dropStrayToken = async () => {
    const token = await readStrayToken();
    if (!token) return;
    await noteSessionToEnd(token);
    await forgetSession();
    endNotedSessions();
  };

  const openSaved = async () => {
    if (store.getState().opened) return;
    const session = await readSavedSession();
    if (!session) {
      await dropStrayToken();
      return show("signedOut");
    }
    const opened = await openAccount(session, {
      onWait: () => show("waiting"),
      onUnauthorized: (error) => leave(opened, { error, erases: error.code === "account_deleted" }),
    });
    // The tab that had the journal may have signed out, or in as someone else, meanwhile.
    if (
      store.getState().status === "waiting" &&
      (await readSavedSession())?.token !== session.token
    ) {
      await opened.close();
      return openSaved();
    }
    show("ready", { opened });
    opened.start();
  };

  return {
    store,
    start: () => inTurn(openSaved),
    stop: () =>
      inTurn(() => {
        const { opened } = store.getState();
        show("opening");
        return opened?.close();
      }),
    // Finishes what earlier sign-outs left to do. What fails is tried again at the next call.
    cleanUp: () => {
      endNotedSessions();
      readSavedSession()
        .then(eraseDeletedAccounts)
        .catch(() => {})
        .then(repeatNotedDeletions);
    },
    enter: async (session) => {
      // First, or a deleted account's journal would be merged into this person's new one.
      await eraseDeletedAccounts(session);
      await inTurn(async () => {
        await saveSession(session);
        await openSaved();
      });
    },
    signOut: async () => {
      const { opened } = store.getState();
      const { journal, serverTime } = opened.account;
      const token = opened.getToken();
      endSession(token);
      // A full disk must not keep anyone signed in.
      noteEndings(journal, "session", [jwtDecode(token).sid], serverTime()).catch(() => {});
      await leave(opened);
    },
    deleteAccount: async () => {
      const { opened } = store.getState();
      if (!onlineManager.isOnline()) throw new AppError("offline");
      await deleteAccountApi(opened.account.client).catch((error) => {
        if (error.code !== "offline") throw error;
        // The request may have arrived. If so, sync gets `account_deleted` and erases the journal.
        opened.account.sync.now();
        throw new AppError("unconfirmed");
      });
      await leave(opened, { erases: true });
    },
  };
};
