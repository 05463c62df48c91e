// Server replies kept for use offline, in the shape of a key-value store.
// They live in the journal so that they belong to one account and leave the device with it.
export const savedRepliesIn = (journal) => ({
  getItem: async (key) =>
    (await journal.query("SELECT value FROM saved_replies WHERE key = ?", [key]))[0]?.value,
  setItem: (key, value) =>
    journal.query("INSERT OR REPLACE INTO saved_replies (key, value) VALUES (?, ?)", [key, value]),
  removeItem: (key) => journal.query("DELETE FROM saved_replies WHERE key = ?", [key]),
});
