import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// Not isInternetReachable: the server may be on a local network that has no way out.
export const watchConnection = (onChange) => {
  let hasHeard = false;
  const subscription = addNetworkStateListener(({ isConnected }) => {
    hasHeard = true;
    onChange(isConnected);
  });
  getNetworkStateAsync().then(({ isConnected }) => hasHeard || onChange(isConnected));
  return () => subscription.remove();
};
