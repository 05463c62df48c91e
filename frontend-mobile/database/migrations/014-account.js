export const ACCOUNT_SCHEMA = [];
