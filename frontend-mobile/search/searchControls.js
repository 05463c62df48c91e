import { excerptOf } from "@ramen-log/domain/text/excerpt";
import defer from "lodash/defer";
import { createStore } from "zustand/vanilla";

import { NO_FILTERS } from "@/database/search";
import { criteriaFor, isFiltering } from "@/search/criteria";
import { markedRuns } from "@/search/markedRuns";

// The first search loads the vocabulary, the romaji tables and the rules for splitting characters.
const rehearseSearch = () => excerptOf(markedRuns("味噌ラーメン", criteriaFor("ramen 噌ら").words));

// What the user has typed and chosen. The text stays out of the store, so that a keystroke draws
// nothing until its results are in. `revision` rises when the text changes without typing.
export const createSearchControls = (feed) => {
  const store = createStore(() => ({
    isOpen: false,
    filters: NO_FILTERS,
    isFiltered: false,
    revision: 0,
  }));
  let query = "";

  const update = (text, changes) => {
    query = text;
    if (changes) store.setState(changes);
    feed.search(query, store.getState().filters);
  };
  const withFilters = (filters) => ({ filters, isFiltered: isFiltering(filters) });
  const withPreset = (text) => ({ isOpen: text !== "", revision: store.getState().revision + 1 });
  const startOver = (text) => update(text, { ...withPreset(text), ...withFilters(NO_FILTERS) });

  return {
    store,
    query: () => query,
    open: () => {
      store.setState({ isOpen: true });
      // While the keyboard rises.
      defer(rehearseSearch);
    },
    type: (text) => update(text),
    fill: (text) => update(text, withPreset(text)),
    filter: (filters) => update(query, withFilters(filters)),
    unfilter: () => update(query, withFilters(NO_FILTERS)),
    startOver,
    leave: () => startOver(""),
  };
};
