// Whether this browser can hold a journal, whether it will keep it, and installing, which helps.
import { create } from "zustand";

// Each is tried, because a private window has some of these and refuses their use.
const FEATURES = {
  "Origin Private File System": () => navigator.storage.getDirectory(),
  IndexedDB: () => indexedDB.cmp(0, 0),
  "Web Locks": () => navigator.locks.query(),
  WebAssembly: () => WebAssembly.validate(new Uint8Array()),
};

const findMissingFeatures = async () => {
  if (!isSecureContext) return ["https"];
  const trials = await Promise.allSettled(Object.values(FEATURES).map(async (trial) => trial()));
  return Object.keys(FEATURES).filter((_, index) => trials[index].status === "rejected");
};

// An iPhone does not match the media query, and has a property of its own.
export const isInstalled = () =>
  navigator.standalone === true || matchMedia("(display-mode: standalone)").matches;

export const useMissingFeatures = create(() => null);

// `install` is there while the browser offers to do it by itself.
export const useInstallation = create(() => ({
  isInstalled: isInstalled(),
  isIos: "standalone" in navigator && navigator.maxTouchPoints > 0,
  mayLoseStorage: false,
  install: null,
}));

// Firefox asks the user, who may never answer.
export const askToKeepStorage = async () => {
  useInstallation.setState({ mayLoseStorage: !(await navigator.storage?.persisted()) });
  useInstallation.setState({ mayLoseStorage: !(await navigator.storage?.persist()) });
};

export const followInstallation = () => {
  findMissingFeatures().then((names) => useMissingFeatures.setState(names, true));
  window.addEventListener("beforeinstallprompt", (offer) => {
    const install = () => {
      useInstallation.setState({ install: null });
      offer.prompt();
    };
    useInstallation.setState({ install });
  });
  window.addEventListener("appinstalled", () => {
    useInstallation.setState({ isInstalled: true, install: null });
    askToKeepStorage();
  });
};
