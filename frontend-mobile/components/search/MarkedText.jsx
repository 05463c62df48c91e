import { Text } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { useColors } from "@/hooks/colors/useColors";

// `runs` are {text, isMatch}, in order.
export const MarkedText = ({ runs, ...props }) => {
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
