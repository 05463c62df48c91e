import { wrap } from "comlink";
import once from "lodash/once";

import { askToKeepStorage } from "@/device/browserStorage.web";
import { AppError } from "@/utils/errors";

// The files admit one tab at a time, and a second tab's failed open would try to delete them.
const holdJournalLock = (onWait) =>
  new Promise((granted) => {
    const holdUntilPageEnds = () => new Promise(() => granted());
    navigator.locks.request("journal", { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilPageEnds();
      onWait?.();
      navigator.locks.request("journal", holdUntilPageEnds);
    });
  });

const startWorker = once(async (onWait) => {
  await holdJournalLock(onWait);
  askToKeepStorage();
  const worker = new Worker(new URL("./sqliteWorker", window.location.href));
  const journals = wrap(worker);
  await new Promise((resolve, reject) => {
    worker.onerror = () => reject(new AppError("not_downloaded"));
    journals.start().then(resolve, reject);
  });
  return journals;
});

// `onWait` is called when another tab has the journal open.
export const openSqlite = async (name, onWait) => {
  const journals = await startWorker(onWait);
  await journals.open(name);
  return {
    query: (sql, params) => journals.query(name, sql, params),
    close: () => journals.close(name),
  };
};

export const deleteSqlite = async (name) => (await startWorker()).remove(name);
