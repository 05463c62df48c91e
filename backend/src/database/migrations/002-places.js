export const up = async (_db) => {};
