import { useCallback, useRef, useState } from "react";

// The camera's status, and a `capture` that waits for a camera which is still starting.
// It gives null if the camera never starts.
export const useViewfinder = () => {
  const viewfinder = useRef(null);
  const endWait = useRef(null);
  const [status, setStatus] = useState("starting");
  // A tap can come between a change of status and the render that shows it.
  const latest = useRef(status);

  const onStatus = useCallback((next) => {
    latest.current = next;
    setStatus(next);
    if (next !== "starting") endWait.current?.();
  }, []);

  const capture = async () => {
    if (latest.current === "starting") await new Promise((resolve) => (endWait.current = resolve));
    return latest.current === "ready" ? viewfinder.current.capture() : null;
  };

  return { viewfinder, status, onStatus, capture };
};
