export const DraftShelf = () => null;
