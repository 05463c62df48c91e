export const PHOTOS_SCHEMA = [];
