const listeners = new Set();
export const networkState = { isConnected: true, isInternetReachable: true };

export const setConnected = (isConnected) => {
  Object.assign(networkState, { isConnected, isInternetReachable: isConnected });
  listeners.forEach((listener) => listener({ ...networkState }));
};

export const getNetworkStateAsync = async () => ({ ...networkState });

export const addNetworkStateListener = (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
