import { useIsFocused } from "@react-navigation/native";
import { eatenNow, localDayOf } from "@ramen-log/domain/records/localTime";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribe = (onChange) => {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
};

// The phone's day and zone, read again whenever the app or the screen comes to the front.
export const useToday = () => {
  useIsFocused();
  return {
    today: useSyncExternalStore(subscribe, () => localDayOf(eatenNow())),
    zoneOffset: useSyncExternalStore(subscribe, () => eatenNow().eatenOffset),
  };
};
