import { parseQuery } from "@ramen-log/domain/search/parseQuery";
import { findQueryProblem } from "@ramen-log/domain/text/query";
import isEqual from "lodash/isEqual";

import { NO_FILTERS } from "@/database/search";
import { findWords, hasEveryTable } from "@/database/searchWords";

export const isFiltering = (filters) => !isEqual(filters, NO_FILTERS);

const criteriaWith = (query, filters, problem, words) => {
  const isFiltered = isFiltering(filters);
  return {
    text: query.trim(),
    filters,
    problem,
    words,
    isFiltered,
    isNarrowed: isFiltered || words.length > 0,
  };
};

// What the user asked for, worked out. A query past the limits has a `problem` and is not run.
export const findCriteria = async (journal, query, filters = NO_FILTERS) => {
  const problem = findQueryProblem(query);
  const words = problem ? [] : await findWords(journal, query);
  const lacksTables = words.length > 0 && !(await hasEveryTable(journal));
  return { ...criteriaWith(query, filters, problem, words), lacksTables };
};

// The same without a journal, and so with no readings, places or corrections.
export const criteriaFor = (query, filters = NO_FILTERS) => {
  const problem = findQueryProblem(query);
  return criteriaWith(query, filters, problem, problem ? [] : parseQuery(query));
};
