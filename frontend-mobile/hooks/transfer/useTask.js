import { useMutation } from "@tanstack/react-query";
import throttle from "lodash/throttle";
import { useEffect, useRef, useState } from "react";

const PROGRESS_EVERY_MS = 100;

// A long job with progress. `work` gets {signal, onProgress}. Leaving the screen cancels it.
export const useTask = (work) => {
  const [progress, setProgress] = useState(null);
  const running = useRef(null);
  const { mutate, data, error, isPending } = useMutation({
    gcTime: 0,
    mutationFn: () => {
      running.current = new AbortController();
      setProgress(null);
      const onProgress = throttle(setProgress, PROGRESS_EVERY_MS);
      return work({ signal: running.current.signal, onProgress }).finally(onProgress.cancel);
    },
  });
  useEffect(() => () => running.current?.abort(), []);

  return {
    start: mutate,
    cancel: () => running.current?.abort(),
    isRunning: isPending,
    progress,
    result: data,
    error: error?.code === "cancelled" ? null : error,
  };
};
