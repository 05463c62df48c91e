import isEqual from "lodash/isEqual";
import { memo } from "react";
import { Text } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { useColors } from "@/contexts/ColorsContext";

// `runs` are {text, isMatch}, in order.
const MarkedTextView = ({ runs, ...props }) => {
  const colors = useColors();
  const marked = { color: colors.text, backgroundColor: colors.highlight };
  return (
    <AppText {...props}>
      {runs.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="match" style={marked}>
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
