import { createStore } from "zustand/vanilla";

import { openAccount } from "@/account/openAccount";
import {
  forgetSession,
  readSavedSession,
  readStrayToken,
  saveSession,
} from "@/account/savedSession";
import { endNotedSessions, endSession, noteSessionToEnd } from "@/account/sessionEndings";
import { deleteAccountApi } from "@/api/account";

const stateOf = (status, rest) => ({ status, error: null, opened: null, ...rest });

// Which account is open. When signed out, `error` is the 401 that ended the last session.
export const createAccountStore = () => {
  const store = createStore(() => stateOf("opening"));
  const show = (status, rest) => store.setState(stateOf(status, rest));

  // One account has closed before the next opens.
  let lastStep = Promise.resolve();
  const inTurn = (step) =>
    (lastStep = lastStep.then(step).catch((error) => show("failed", { error })));

  const leave = (opened, { erases = false, error = null } = {}) =>
    inTurn(async () => {
      if (store.getState().opened !== opened) return;
      // An erasure that is cut short keeps the token, whose next 401 starts it again.
      if (!erases) await forgetSession();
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
    enter: (session) =>
      inTurn(async () => {
        await saveSession(session);
        await openSaved();
      }),
    signOut: async () => {
      const { opened } = store.getState();
      endSession(opened.getToken());
      await leave(opened);
    },
    deleteAccount: async () => {
      const { opened } = store.getState();
      await deleteAccountApi(opened.account.client);
      await leave(opened, { erases: true });
    },
  };
};
