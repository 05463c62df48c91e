import { useRef, useState } from "react";

// `run(task)` does nothing while an earlier task is going, even for two taps within one frame.
export const useSoleTask = (onError) => {
  const isTaken = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  const run = async (task) => {
    if (isTaken.current) return;
    isTaken.current = true;
    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      onError(error);
    }
    isTaken.current = false;
    setIsBusy(false);
  };

  return { run, isBusy };
};
