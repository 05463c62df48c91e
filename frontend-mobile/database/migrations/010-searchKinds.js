export const SEARCH_KINDS_SCHEMA = [];
