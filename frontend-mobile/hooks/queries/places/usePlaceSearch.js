export const usePlaceSearch = () => [];
