import { excerptOf } from "@ramen-log/domain/text/excerpt";
import { createContext, use } from "react";

import { MarkedText } from "@/components/search/MarkedText";
import { hasMatch, markedRuns, markedTags } from "@/search/markedRuns";

// The words that the texts below mark. A keystroke reaches those texts without drawing their rows.
export const SearchWords = createContext([]);

// Shown whole during a search, since the match may be at its end.
export const MatchedText = ({ text, ...props }) => {
  const words = use(SearchWords);
  const lines = words.length > 0 ? undefined : 2;
  return <MarkedText numberOfLines={lines} runs={markedRuns(text, words)} {...props} />;
};

export const MatchedTags = ({ tags }) => {
  const words = use(SearchWords);
  const lines = words.length > 0 ? 2 : 1;
  return (
    <MarkedText
      variant="caption"
      tone="muted"
      numberOfLines={lines}
      runs={markedTags(tags, words)}
    />
  );
};

export const MemoExcerpt = ({ memo }) => {
  const words = use(SearchWords);
  const runs = words.length > 0 ? markedRuns(memo, words) : [];
  if (!hasMatch(runs)) return null;
  return <MarkedText testID="excerpt" variant="small" numberOfLines={2} runs={excerptOf(runs)} />;
};
