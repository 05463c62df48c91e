export const ImportProgress = () => null;
