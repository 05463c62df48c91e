export const useSaveToLibrary = () => () => {};
