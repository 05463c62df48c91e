export const usePullToSync = () => ({});
