export const SHOPS_SCHEMA = [];
