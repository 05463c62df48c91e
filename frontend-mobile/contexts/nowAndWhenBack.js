import { focusManager, onlineManager } from "@tanstack/react-query";

// Calls `listener` now, on each reconnect and on each coming to the front. Returns how to stop.
export const nowAndWhenBack = (listener) => {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && listener()),
  );
  listener();
  return () => stops.forEach((stop) => stop());
};
