// What the server has said of friends and sessions. It is kept in the journal, so that it belongs
// to one account and leaves the device with it.

// Replies for use offline, in the shape of a key-value store.
export const savedRepliesIn = (journal) => ({
  getItem: async (key) =>
    (await journal.query("SELECT value FROM saved_replies WHERE key = ?", [key]))[0]?.value,
  setItem: (key, value) =>
    journal.query("INSERT OR REPLACE INTO saved_replies (key, value) VALUES (?, ?)", [key, value]),
  removeItem: (key) => journal.query("DELETE FROM saved_replies WHERE key = ?", [key]),
});

export const noteEndings = (db, kind, ids, endedAt) =>
  db.query("INSERT OR REPLACE INTO endings SELECT value, ?, ? FROM json_each(?)", [
    kind,
    endedAt,
    JSON.stringify(ids),
  ]);

// Gives {id, endedAt}, the latest first.
export const listEndings = (db, kind) =>
  db.query("SELECT id, ended_at AS endedAt FROM endings WHERE kind = ? ORDER BY ended_at DESC", [
    kind,
  ]);
