export const BowlPhoto = () => null;
