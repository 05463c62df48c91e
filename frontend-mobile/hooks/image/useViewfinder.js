import { useCallback, useRef, useState } from "react";

// The camera's status, and a `capture` that waits for a camera which is still starting.
// It gives null if the camera never starts.
export const useViewfinder = () => {
  const viewfinder = useRef(null);
  const endWait = useRef(null);
  const [status, setStatus] = useState("starting");

  const onStatus = useCallback((next) => {
    setStatus(next);
    if (next !== "starting") endWait.current?.(next);
  }, []);

  const capture = async () => {
    const settled =
      status === "starting" ? await new Promise((resolve) => (endWait.current = resolve)) : status;
    return settled === "ready" ? viewfinder.current.capture() : null;
  };

  return { viewfinder, status, onStatus, capture };
};
