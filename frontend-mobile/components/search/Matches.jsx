import { markMatches } from "@ramen-log/domain/search/excerpt";
import { findMatches } from "@ramen-log/domain/search/highlight";
import isEqual from "lodash/isEqual";
import { createContext, memo, use } from "react";
import { Text } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { useColors } from "@/contexts/ColorsContext";
import { hasMatch } from "@/search/rowTexts";

// The words that the rows below mark.
export const SearchWords = createContext([]);

// `runs` are {text, isMatch, style?}, in order. Text with a match is never cut to its `lines`,
// since the match may be at its end.
const MarkedTextView = ({ runs, lines, ...props }) => {
  const colors = useColors();
  if (runs.length === 0) return null;
  const marked = { color: colors.text, backgroundColor: colors.highlight };
  return (
    <AppText numberOfLines={hasMatch(runs) ? undefined : lines} {...props}>
      {runs.map(({ text, isMatch, style }, index) =>
        isMatch || style ? (
          <Text
            key={index}
            testID={isMatch ? "match" : undefined}
            style={[style, isMatch && marked]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
};

// Most keystrokes leave most texts as they were.
export const MarkedText = memo(MarkedTextView, isEqual);

// A shop's name, with the search's words marked.
export const MatchedText = ({ text, ...props }) => {
  const runs = markMatches(text, findMatches(text, use(SearchWords), "shop"));
  return <MarkedText lines={2} runs={runs} {...props} />;
};
