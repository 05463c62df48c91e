export const SyncProgress = () => null;
