import { View } from "react-native";

// FlashList throws when a row reports its size just after the list has shrunk past it.
// That size no longer matters.
export const ListCell = ({ onLayout, index: _index, ...props }) => {
  const handleLayout = (event) => {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes("not enough layouts")) throw error;
    }
  };
  return <View {...props} onLayout={handleLayout} />;
};
