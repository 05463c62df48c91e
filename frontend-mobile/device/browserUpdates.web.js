// The service worker keeps one whole release. A new one is downloaded beside it and waits, so an
// open page can fetch its own files until it lets the new one take over.
import { useEffect } from "react";
import { createStore } from "zustand/vanilla";

import { backSteps } from "@/device/browserHistory.web";

const LONGEST_HANDOVER_MS = 5000;

// A cached copy would hide a developer's edits.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

const page = createStore(() => ({
  registration: null,
  hasJournal: false,
  isBusy: false,
  isTouched: false,
  isOutdated: false,
}));

// The page reloads when the worker has taken over. A tap until then would start work in the old one.
const handOverTo = (worker) => {
  document.body.inert = true;
  setTimeout(() => (document.body.inert = false), LONGEST_HANDOVER_MS);
  worker.postMessage({ type: "SKIP_WAITING" });
};

// The very first worker also waits for a moment, but it replaces nothing.
const nextReleaseOf = (registration) => workers?.controller && registration?.waiting;

const updateIfSafe = () => {
  const { registration, hasJournal, isBusy, isTouched, isOutdated } = page.getState();
  if (isBusy || backSteps.getState().length > 0) return;
  const next = nextReleaseOf(registration);
  if (isOutdated) location.reload();
  // Another tab cannot know what is open in the one that has the journal.
  else if (next && hasJournal && (document.hidden || !isTouched)) handOverTo(next);
};

// For a start that failed, which a waiting release may fix. An installed app has no Reload button.
export const reloadPage = async () => {
  const next = nextReleaseOf(await workers?.getRegistration());
  if (next) handOverTo(next);
  else location.reload();
};

const keepsThisRelease = async () =>
  Boolean(await caches.match([...document.querySelectorAll("script[src^='/_expo/']")].at(-1).src));

export const followReleases = () => {
  if (!workers) return;
  let hadWorker = Boolean(workers.controller);
  workers.addEventListener("controllerchange", async () => {
    // Even the first worker is newer than a page that was loaded before the server was upgraded.
    page.setState({ isOutdated: hadWorker || !(await keepsThisRelease()) });
    hadWorker = true;
  });
  for (const type of ["pointerdown", "keydown", "wheel"]) {
    const options = { capture: true, once: true, passive: true };
    window.addEventListener(type, () => page.setState({ isTouched: true }), options);
  }
  document.addEventListener("visibilitychange", updateIfSafe);
  // Steps pass through none when a screen takes a sheet's place, so the render must end first.
  for (const store of [page, backSteps]) store.subscribe(() => setTimeout(updateIfSafe));
};

const fetchLatestRelease = async () => {
  try {
    const registration = await workers.register("/sw.js");
    const watchDownload = () =>
      registration.installing?.addEventListener("statechange", updateIfSafe);
    registration.onupdatefound = watchDownload;
    watchDownload();
    page.setState({ registration });
    await registration.update();
  } catch {
    // With no signal, it is tried again at the next reconnection or return to the app.
  }
};

// Keeps the app's files for use with no signal, and up to date. No update comes while `isBusy`.
export const useOfflineCopy = ({ isBusy }) => {
  useEffect(() => {
    page.setState({ hasJournal: true, isBusy });
    return () => page.setState({ hasJournal: false, isBusy: false });
  }, [isBusy]);

  useEffect(() => {
    if (!workers) return undefined;
    const listening = new AbortController();
    for (const type of ["online", "visibilitychange"]) {
      window.addEventListener(type, fetchLatestRelease, { signal: listening.signal });
    }
    fetchLatestRelease();
    return () => listening.abort();
  }, []);
};
