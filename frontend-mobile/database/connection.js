import pLimit from "p-limit";

// Calls run one at a time, so no query lands inside another caller's transaction.
// Inside a transaction use only `tx`: a call on the journal itself would wait for ever.
export const createConnection = (driver) => {
  const listeners = new Set();
  const queue = pLimit(1);
  const query = (sql, params = []) => driver.query(sql, params);

  const transact = async (work) => {
    const topics = new Set();
    await query("BEGIN IMMEDIATE");
    let result;
    try {
      result = await work({ query, announce: (topic) => topics.add(topic) });
      await query("COMMIT");
    } catch (error) {
      // After a full disk SQLite has already rolled back, and says so with a second error.
      await query("ROLLBACK").catch(() => {});
      throw error;
    }
    topics.forEach((topic) => listeners.forEach((listener) => listener(topic)));
    return result;
  };

  return {
    query: (sql, params) => queue(() => query(sql, params)),
    transaction: (work) => queue(() => transact(work)),
    // A long transaction asks this between its steps, and commits early to let others in.
    isAwaited: () => queue.pendingCount > 0,
    // The listener hears each topic that a transaction announced, once it has committed.
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => queue(() => driver.close()),
  };
};
