const KB = 1024;
const MB = 1024 * KB;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_BYTES = { body: 16 * KB, recordBatch: 8 * MB, photo: 5 * MB };
export const RECORDS_PER_PAGE = 1000;
export const SESSION_LIFE_MS = 90 * DAY_MS;
export const SIGN_IN_LIFE_MS = 15 * MINUTE_MS;

export const WRONG_FRIEND_CODES = { limit: 20, windowMs: HOUR_MS };
