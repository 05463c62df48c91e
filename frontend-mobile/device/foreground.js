import { AppState } from "react-native";

export const watchForeground = (onChange) => {
  const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
  return () => subscription.remove();
};
