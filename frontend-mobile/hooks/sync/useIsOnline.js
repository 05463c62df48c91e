import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (onChange) => onlineManager.subscribe(onChange);

export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
