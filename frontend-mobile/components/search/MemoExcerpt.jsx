import { excerptOf } from "@ramen-log/domain/text/excerpt";

import { MarkedText } from "@/components/search/MarkedText";
import { hasMatch, markedRuns } from "@/search/markedRuns";

export const MemoExcerpt = ({ memo, words }) => {
  const runs = markedRuns(memo, words);
  if (!hasMatch(runs)) return null;
  return <MarkedText testID="excerpt" variant="small" numberOfLines={2} runs={excerptOf(runs)} />;
};
