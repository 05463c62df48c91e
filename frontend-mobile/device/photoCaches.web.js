// A browser hands pictures over in memory.
export const clearHandovers = () => {};
export const clearPhotoCaches = async () => {};
