// A browser hands pictures over in memory.
export const clearHandovers = async () => {};
export const clearPhotoCaches = async () => {};
