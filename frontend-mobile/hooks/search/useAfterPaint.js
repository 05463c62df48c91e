import { useEffect, useState } from "react";

// Follows `value` one frame late. useDeferredValue must not feed a FlashList, which takes on its
// data while rendering: if React sets that render aside, a scroll draws rows that are not there.
export const useAfterPaint = (value) => {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(value));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
};
