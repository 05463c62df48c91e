import { searchBowls } from "@/database/search";
import { rankShops, summariseRanked } from "@/database/shopLists";
import { TOPICS } from "@/database/topics";
import { criteriaFor } from "@/search/criteria";

const PAGE_SIZE = 50;

const readPage = async (journal, ranked) => ({
  shops: await summariseRanked(journal, ranked.slice(0, PAGE_SIZE)),
  rest: ranked.length > PAGE_SIZE ? ranked.slice(PAGE_SIZE) : null,
});

export const readFirstShops = async (journal, { text, filters }, order) => {
  const criteria = criteriaFor(text, filters);
  const rows = await searchBowls(journal, criteria, { limit: -1 });
  const hits = {
    sql: "SELECT value AS row_id FROM json_each(?)",
    params: [JSON.stringify(rows.map(({ rowId }) => rowId))],
  };
  const ranked = criteria.problem ? [] : await rankShops(journal, hits, order);
  return { ...(await readPage(journal, ranked)), criteria, total: ranked.length };
};

const joinPages = ({ pages }) => ({
  criteria: pages[0].criteria,
  total: pages[0].total,
  shops: pages.flatMap(({ shops }) => shops),
});

// Home's list of shops as an infinite query. `order` is "best" or "visits".
export const shopFeedQuery = (journal, search, order) => ({
  queryKey: [TOPICS.bowls, "shopFeed", search, order],
  queryFn: ({ pageParam: rest }) =>
    rest ? readPage(journal, rest) : readFirstShops(journal, search, order),
  initialPageParam: null,
  getNextPageParam: ({ rest }) => rest,
  select: joinPages,
  // A page holds every bowl of the shops that follow it, which is too much to compare.
  structuralSharing: false,
  gcTime: 0,
});
