import { writeCacheFile } from "./cacheFiles";

const CANCELLED = { canceled: true, assets: null };

// What the picker gives for these pictures: copies in the cache.
export const pickerResultOf = (...pictures) => ({
  canceled: false,
  assets: pictures.map((bytes) => ({ uri: writeCacheFile("ImagePicker", bytes), fileName: null })),
});

export const launchImageLibraryAsync = jest.fn(async () => CANCELLED);
export const getPendingResultAsync = jest.fn(async () => null);
