const KB = 1024;
export const MB = 1024 * KB;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_BYTES = {
  body: 16 * KB,
  proofs: 64 * KB,
  recordBatch: 8 * MB,
  recordList: 4 * MB,
  photo: 5 * MB,
  photosWithoutBowl: 128 * MB,
};

// A full batch of records, with every field and stamp, has about 45,000.
export const MAX_JSON_VALUES = 100_000;

export const RECORDS_PER_PAGE = { usual: 1000, most: 2500 };
export const RECORDS_PER_ACCOUNT = 250_000;
export const FAVOURITES_FOR_FRIENDS = 5000;
export const HOME_POSITIONS = 10_000;

export const SESSION_LIFE_MS = 90 * DAY_MS;
export const SIGN_IN_LIFE_MS = 15 * MINUTE_MS;

export const WRONG_FRIEND_CODES = { limit: 20, windowMs: HOUR_MS };
export const DECLINES_BEFORE_REFUSAL = 2;
