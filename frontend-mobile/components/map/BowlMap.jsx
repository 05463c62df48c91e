export const BowlMap = () => null;
