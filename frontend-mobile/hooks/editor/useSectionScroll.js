import { useRef } from "react";

import { SPACE } from "@/constants/sizes";

// Keeps the form section in use on screen while the keyboard takes room or the section grows.
export const useSectionScroll = () => {
  const scrollRef = useRef(null);
  const known = useRef({ offset: 0, height: 0, sections: {}, inUse: null });

  const reveal = (name) => {
    const { offset, height, sections } = known.current;
    if (!sections[name] || !height) return;
    const top = sections[name].y - SPACE.sm;
    const bottom = sections[name].y + sections[name].height + SPACE.sm;
    const y = Math.min(top, Math.max(offset, bottom - height));
    if (y !== offset) scrollRef.current?.scrollTo({ y, animated: false });
  };

  const show = (name) => {
    known.current.inUse = name;
    reveal(name);
  };

  // For a direct child of the scroll view, and for a text field inside it.
  const sectionProps = (name) => ({
    onLayout: ({ nativeEvent }) => {
      known.current.sections[name] = nativeEvent.layout;
      if (known.current.inUse === name) reveal(name);
    },
  });
  const focusProps = (name) => ({
    onFocus: () => show(name),
    onBlur: () => known.current.inUse === name && show(null),
  });

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => {
      known.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      known.current.height = nativeEvent.layout.height;
      reveal(known.current.inUse);
    },
  };

  return { scrollProps, sectionProps, focusProps, show };
};
