import isEqual from "lodash/isEqual";
import { createStore } from "zustand/vanilla";

import { PAGE_SIZE } from "@/database/bowls";
import { countBowls, searchBowls } from "@/database/search";
import { criteriaFor } from "@/search/criteria";

// Rows this near to those on screen are kept loaded and up to date.
const MARGIN = PAGE_SIZE / 2;
const TOP = { first: 0, last: 0 };

// A bowl that did not change stays the same object, so its row is not drawn again.
const keepUnchanged = (fresh, old) => {
  const oldById = new Map(old.map((bowl) => [bowl.id, bowl]));
  return fresh.map((bowl) => (isEqual(bowl, oldById.get(bowl.id)) ? oldById.get(bowl.id) : bowl));
};

// Home's list, as a store. `criteria`, `bowls` and `count` always belong together, and stay until
// the next answer is ready. One read runs at a time, so a stale answer cannot follow a newer one.
// After a change in the journal only the rows near the screen are read again: those below are
// dropped, and those above are read when the user scrolls back to them.
export const createBowlFeed = (journal) => {
  const store = createStore(() => ({
    criteria: null,
    bowls: [],
    isComplete: false,
    count: null,
    hiddenByFilters: 0,
    error: null,
  }));
  let wanted = criteriaFor("");
  let view = TOP;
  let changes = 0;
  let fresh = { from: 0, changes };
  let countedAt = null;
  let working = null;

  const readFirstPage = async () => {
    const criteria = wanted;
    const readAt = changes;
    const bowls = criteria.problem
      ? []
      : await searchBowls(journal, criteria, { limit: PAGE_SIZE });
    const hiddenByFilters = await countHidden(criteria, bowls);
    if (criteria !== wanted) return;
    const isComplete = bowls.length < PAGE_SIZE;
    view = TOP;
    fresh = { from: 0, changes: readAt };
    countedAt = isComplete ? readAt : null;
    const count = isComplete ? bowls.length : null;
    const kept = keepUnchanged(bowls, store.getState().bowls.slice(0, PAGE_SIZE));
    store.setState({ criteria, bowls: kept, isComplete, count, hiddenByFilters, error: null });
  };

  const countHidden = ({ words, isFiltered, problem }, bowls) =>
    bowls.length === 0 && isFiltered && !problem ? countBowls(journal, { words }) : 0;

  // Replaces every row from `index` on.
  const readFrom = async (index) => {
    const { criteria, bowls: old } = store.getState();
    const readAt = changes;
    const limit = Math.min(Math.max(view.last + MARGIN - index, 0), PAGE_SIZE) + PAGE_SIZE;
    const page = await searchBowls(journal, criteria, { after: old[index - 1], limit });
    // A bowl whose date was changed may still stand in its old place above.
    const ids = new Set(page.map(({ id }) => id));
    const above = old.slice(0, index).filter(({ id }) => !ids.has(id));
    const bowls = [...above, ...keepUnchanged(page, old.slice(index, index + limit + MARGIN))];
    const hiddenByFilters = await countHidden(criteria, bowls);
    const extendsFresh = readAt === fresh.changes && index >= fresh.from;
    if (!extendsFresh) fresh = { from: above.length, changes: readAt };
    store.setState({ bowls, isComplete: page.length < limit, hiddenByFilters, error: null });
  };

  const readCount = async () => {
    countedAt = changes;
    store.setState({ count: await countBowls(journal, store.getState().criteria) });
  };

  const nextRead = () => {
    const { criteria, bowls, isComplete } = store.getState();
    if (criteria !== wanted) return readFirstPage;
    if (criteria.problem) return null;
    const firstNeeded = Math.max(Math.min(view.first, bowls.length) - MARGIN, 0);
    if (fresh.changes !== changes || firstNeeded < fresh.from) {
      return () => readFrom(Math.max(firstNeeded - MARGIN, 0));
    }
    if (!isComplete && view.last + MARGIN >= bowls.length) return () => readFrom(bowls.length);
    return criteria.isNarrowed && countedAt !== changes ? readCount : null;
  };

  const work = async () => {
    try {
      for (let read = nextRead(); read; read = nextRead()) await read();
    } catch (error) {
      store.setState({ error });
    }
    working = null;
  };

  // Resolves once the feed has nothing left to read.
  const settle = () => (working ??= Promise.resolve().then(work));

  return {
    store,
    search: (query, filters) => {
      const next = criteriaFor(query, filters);
      if (!isEqual(next, wanted)) wanted = next;
      return settle();
    },
    scrolledTo: (first, last) => {
      view = { first, last };
      return settle();
    },
    refresh: () => {
      changes++;
      return settle();
    },
  };
};
