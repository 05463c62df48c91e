import { foldText } from "@ramen-log/domain/text/fold";

import { TOPICS } from "@/database/topics";

const SEARCHES_KEPT = 8;

export const listRecentSearches = async (db) =>
  (await db.query("SELECT text FROM recent_searches ORDER BY turn DESC")).map(({ text }) => text);

// Texts that fold alike are one search, shown as it was last typed.
export const rememberSearch = async (tx, query) => {
  const text = query.trim();
  await tx.query("INSERT OR REPLACE INTO recent_searches (folded, text) VALUES (?, ?)", [
    foldText(text),
    text,
  ]);
  await tx.query(
    `DELETE FROM recent_searches WHERE turn NOT IN
       (SELECT turn FROM recent_searches ORDER BY turn DESC LIMIT ${SEARCHES_KEPT})`,
  );
  tx.announce(TOPICS.recentSearches);
};

export const forgetSearches = async (tx) => {
  await tx.query("DELETE FROM recent_searches");
  tx.announce(TOPICS.recentSearches);
};
