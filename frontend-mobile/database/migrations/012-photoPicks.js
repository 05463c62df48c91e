export const PHOTO_PICKS_SCHEMA = [];
