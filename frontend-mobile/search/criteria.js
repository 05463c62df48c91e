import { findQueryProblem } from "@ramen-log/domain/text/query";
import isEqual from "lodash/isEqual";

import { NO_FILTERS } from "@/database/search";
import { findWords, hasEveryTable } from "@/database/searchWords";

export const isFiltering = (filters) => !isEqual(filters, NO_FILTERS);

// What the user asked for, worked out. A query past the limits has a `problem` and is not run.
export const findCriteria = async (journal, query, filters = NO_FILTERS) => {
  const problem = findQueryProblem(query);
  const words = problem ? [] : await findWords(journal, query);
  const isFiltered = isFiltering(filters);
  return {
    text: query.trim(),
    filters,
    problem,
    words,
    isFiltered,
    isNarrowed: isFiltered || words.length > 0,
    lacksTables: words.length > 0 && !(await hasEveryTable(journal)),
  };
};

// For an empty list: how many bowls clearing the filters would bring. `count` takes criteria.
export const countHiddenByFilters = ({ words, isFiltered, problem }, count) =>
  isFiltered && !problem ? count({ words, isNarrowed: words.length > 0 }) : 0;
