// Calls run one at a time, so no query lands inside another caller's transaction.
// Inside a transaction use only `tx`: a call on the journal itself would wait for ever.
export const createConnection = (driver) => {
  const listeners = new Set();
  let lastCall = Promise.resolve();
  let waitingCalls = 0;

  const inTurn = (call) => {
    waitingCalls += 1;
    const result = lastCall.then(() => {
      waitingCalls -= 1;
      return call();
    });
    lastCall = result.catch(() => {});
    return result;
  };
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
    query: (sql, params) => inTurn(() => query(sql, params)),
    transaction: (work) => inTurn(() => transact(work)),
    // Resolves once every call made so far has had its turn.
    whenCaughtUp: () => inTurn(() => {}),
    // A long transaction asks this between its steps, and commits early to let others in.
    isAwaited: () => waitingCalls > 0,
    // The listener hears each topic that a transaction announced, once it has committed.
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
};
