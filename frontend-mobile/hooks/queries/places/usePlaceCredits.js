export const usePlaceCredits = () => [];
