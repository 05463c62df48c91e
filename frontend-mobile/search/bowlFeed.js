import { PAGE_SIZE } from "@/database/bowls";
import { countBowls, searchBowls } from "@/database/search";
import { TOPICS } from "@/database/topics";
import { countHiddenByFilters, findCriteria } from "@/search/criteria";

// A change in the journal reads every loaded page again, so a long scroll should leave few.
const LATER_PAGE_SIZE = 10 * PAGE_SIZE;

const readPage = async (journal, criteria, { after, limit }) => {
  const bowls = criteria.problem ? [] : await searchBowls(journal, criteria, { after, limit });
  const next = bowls.length < limit ? null : { criteria, after: bowls[limit - 1] };
  return { bowls, next };
};

const readFirstPage = async (journal, { text, filters }) => {
  const criteria = await findCriteria(journal, text, filters);
  const page = await readPage(journal, criteria, { limit: PAGE_SIZE });
  const count = (unfiltered) => countBowls(journal, unfiltered);
  const hiddenByFilters = page.bowls.length > 0 ? 0 : await countHiddenByFilters(criteria, count);
  return { ...page, criteria, hiddenByFilters };
};

const joinPages = ({ pages }) => ({
  criteria: pages[0].criteria,
  hiddenByFilters: pages[0].hiddenByFilters,
  bowls: pages.flatMap(({ bowls }) => bowls),
  isComplete: pages[pages.length - 1].next === null,
});

// Home's list as an infinite query. `search` is {text, filters}, as the user set them. The data
// holds the criteria that its bowls answer, so highlights never run ahead of results.
export const bowlFeedQuery = (journal, search) => ({
  queryKey: [TOPICS.bowls, "feed", search],
  queryFn: ({ pageParam: next }) =>
    next
      ? readPage(journal, next.criteria, { after: next.after, limit: LATER_PAGE_SIZE })
      : readFirstPage(journal, search),
  initialPageParam: null,
  getNextPageParam: ({ next }) => next,
  select: joinPages,
  gcTime: 0,
});

// A refresh swallows a request for the next page, and a list asks only once for the same `feed`.
export const readPastFeed = async (feed, fetchNextPage) => {
  const { data, hasNextPage, isError } = await fetchNextPage({ cancelRefetch: false });
  if (data === feed && hasNextPage && !isError) await readPastFeed(feed, fetchNextPage);
};
