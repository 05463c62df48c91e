// A browser hands pictures over in memory.
export const clearPhotoCaches = async () => {};
