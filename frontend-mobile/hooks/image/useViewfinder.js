import { useCallback, useRef, useState } from "react";

// The camera's status and `capture`. `whenReady(act)` holds a tap while the camera is starting,
// and `instead(act)` drops that tap, so a camera that never starts blocks nothing else.
export const useViewfinder = () => {
  const viewfinder = useRef(null);
  const heldTap = useRef(null);
  const [status, setStatus] = useState("starting");
  const [isHolding, setIsHolding] = useState(false);
  // A tap can come between a change of status and the render that shows it.
  const latest = useRef(status);

  const hold = useCallback((act) => {
    heldTap.current = act;
    setIsHolding(Boolean(act));
  }, []);

  const onStatus = useCallback(
    (next) => {
      latest.current = next;
      setStatus(next);
      if (next === "ready") heldTap.current?.();
      if (next !== "starting") hold(null);
    },
    [hold],
  );

  return {
    viewfinder,
    status,
    isHolding,
    onStatus,
    capture: () => viewfinder.current.capture(),
    whenReady: (act) => (latest.current === "ready" ? act() : hold(act)),
    instead: (act) => {
      hold(null);
      act();
    },
  };
};
