import { findQueryProblem, parseQuery } from "@ramen-log/domain/text/query";
import isEqual from "lodash/isEqual";

import { NO_FILTERS } from "@/database/search";

export const isFiltering = (filters) => !isEqual(filters, NO_FILTERS);

// What the user asked for, worked out. A query past the limits has a `problem` and is not run.
export const criteriaFor = (query, filters = NO_FILTERS) => {
  const problem = findQueryProblem(query);
  const words = problem ? [] : parseQuery(query);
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
