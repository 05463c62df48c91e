// The browser's history gets one entry for each step that Back can undo: a screen, a tab, a sheet
// or a search. An entry holds only its depth, so nothing of the diary reaches an address.
import { useEffectEvent, useLayoutEffect } from "react";
import { createStore } from "zustand/vanilla";

// The functions that undo each step, oldest first.
export const backSteps = createStore(() => []);

const depthOfEntry = () => history.state?.depth ?? 0;

let depth = depthOfEntry();
let isMoving = false;
let hasJustGoneBack = false;

const matchHistoryToSteps = () => {
  const distance = backSteps.getState().length - depth;
  if (isMoving || distance === 0) return;
  // Chrome's Back skips the whole app once it adds an entry with no tap since the last Back.
  // So a sheet that comes back with its screen takes the entry that was just left.
  if (distance < 0 || (distance === 1 && hasJustGoneBack)) {
    isMoving = true;
    history.go(distance);
  } else {
    while (depth < backSteps.getState().length) history.pushState({ depth: ++depth }, "");
  }
  hasJustGoneBack = false;
};

const handleMove = () => {
  hasJustGoneBack = !isMoving && depthOfEntry() < depth;
  isMoving = false;
  depth = depthOfEntry();
  const undone = hasJustGoneBack ? backSteps.getState().slice(depth) : [];
  undone.reverse().forEach((undo) => undo());
  // By then React has drawn the result. This also takes back a Forward, which has nothing to show.
  setTimeout(matchHistoryToSteps);
};

export const followHistory = () => {
  window.addEventListener("popstate", handleMove);
  for (const type of ["pointerdown", "pagehide"]) {
    window.addEventListener(type, () => (hasJustGoneBack = false), { capture: true });
  }
  // One step often takes another's place in the same render, which needs no move.
  backSteps.subscribe(() => queueMicrotask(matchHistoryToSteps));
  // A reload keeps its entry, but starts on Home.
  matchHistoryToSteps();
};

// While `isActive`, Back calls `onBack`, once every later step has been undone.
export const useBackStep = (isActive, onBack) => {
  const handleBack = useEffectEvent(() => onBack());
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    const step = () => handleBack();
    backSteps.setState((steps) => [...steps, step], true);
    return () => backSteps.setState((steps) => steps.filter((other) => other !== step), true);
  }, [isActive]);
};
