import sumBy from "lodash/sumBy";

import { matchingBowls } from "@/database/search";
import { readRowIds } from "@/database/shopBowls";
import { rankShops, summariseRanked } from "@/database/shopLists";
import { TOPICS } from "@/database/topics";
import { countHiddenByFilters, findCriteria } from "@/search/criteria";

const PAGE_SIZE = 50;

// The shops that follow stay inside a function, where the query does not compare all their bowls.
const readPage = async (journal, ranked) => ({
  shops: await summariseRanked(journal, ranked.slice(0, PAGE_SIZE)),
  readNext: ranked.length > PAGE_SIZE ? () => readPage(journal, ranked.slice(PAGE_SIZE)) : null,
});

export const readFirstShops = async (journal, { text, filters }, order) => {
  const criteria = await findCriteria(journal, text, filters);
  const rank = async (wanted) => {
    const rowIds = wanted.isNarrowed ? await readRowIds(journal, matchingBowls(wanted)) : null;
    return rankShops(journal, rowIds, order);
  };
  const ranked = criteria.problem ? [] : await rank(criteria);
  const count = async (unfiltered) => sumBy(await rank(unfiltered), "bowls.length");
  const hiddenByFilters = ranked.length > 0 ? 0 : await countHiddenByFilters(criteria, count);
  return { ...(await readPage(journal, ranked)), criteria, hiddenByFilters, total: ranked.length };
};

const joinPages = ({ pages }) => ({
  criteria: pages[0].criteria,
  hiddenByFilters: pages[0].hiddenByFilters,
  total: pages[0].total,
  shops: pages.flatMap(({ shops }) => shops),
});

// Home's list of shops as an infinite query. `order` is "best" or "visits".
export const shopFeedQuery = (journal, search, order) => ({
  queryKey: [TOPICS.bowls, "shopFeed", search, order],
  queryFn: ({ pageParam: readNext }) => readNext?.() ?? readFirstShops(journal, search, order),
  initialPageParam: null,
  getNextPageParam: ({ readNext }) => readNext,
  select: joinPages,
  gcTime: 0,
});
