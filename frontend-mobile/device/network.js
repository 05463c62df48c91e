import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { watchForeground } from "@/device/foreground";

// Not isInternetReachable: the server may be on a local network that has no way out.
export const watchConnection = (onChange) => {
  let eventCount = 0;
  const subscription = addNetworkStateListener(({ isConnected }) => {
    eventCount += 1;
    onChange(isConnected);
  });
  const ask = async () => {
    const eventsBefore = eventCount;
    const { isConnected } = await getNetworkStateAsync();
    if (eventCount === eventsBefore) onChange(isConnected);
  };
  ask();
  // Android can hide the network from an app in the background, and sends no event on showing it.
  const stopAsking = watchForeground((isInFront) => isInFront && ask());
  return () => {
    subscription.remove();
    stopAsking();
  };
};
