import { randomUUID } from "node:crypto";

import { addBowl, addBowls } from "@/database/bowls";
import { searchBowls } from "@/database/search";
import { findCriteria } from "@/search/criteria";
import { rowTextsOf } from "@/search/rowTexts";

import { openMemoryJournal } from "./memoryJournal.js";

const DAY_MS = 86_400_000;
const NEWEST = Date.parse("2026-03-01T03:00:00Z");

export const daysBack = (days) => new Date(NEWEST - days * DAY_MS).toISOString();

const PLAIN = { shopName: "店", soupType: "tonkotsu", stars: 3, eatenOffset: 540 };

export const saveBowl = async (tx, content, id = randomUUID()) => {
  await addBowl(tx, id, { ...PLAIN, eatenAt: daysBack(0), ...content });
  return id;
};

// The first bowl is the newest. `find` gives the places in `contents` of a query's hits, in order.
export const journalWith = async (contents) => {
  const journal = await openMemoryJournal();
  const ids = contents.map(() => randomUUID());
  const bowls = contents.map((content, age) => ({
    id: ids[age],
    content: { ...PLAIN, eatenAt: daysBack(age), ...content },
  }));
  await journal.transaction((tx) => addBowls(tx, bowls));
  const places = new Map(ids.map((id, place) => [id, place]));
  const find = async (query, filters) => {
    const criteria = await findCriteria(journal, query, filters);
    const hits = await searchBowls(journal, criteria, { limit: ids.length });
    return hits.map(({ id }) => places.get(id));
  };
  return { journal, ids, find };
};

// The texts that a hit's row marks, from the top. Its day and soup are named as such.
export const marksOnRow = (bowl, words, language = "en") => {
  const town = JSON.parse(bowl.town)?.[language] ?? "";
  const texts = rowTextsOf(bowl, words, { day: "DAY", town, tags: bowl.soupTags, language });
  const soup = [{ text: "SOUP", isMatch: texts.isSoupMatch }];
  return [texts.dateline, texts.shopName, texts.dish, soup, texts.tags, texts.excerpt]
    .flat()
    .filter(({ isMatch }) => isMatch)
    .map(({ text }) => text);
};

// A search looks in each of them.
export const countSegments = async (journal) =>
  (await journal.query("SELECT count(DISTINCT segid) AS count FROM bowl_text_idx"))[0].count;
