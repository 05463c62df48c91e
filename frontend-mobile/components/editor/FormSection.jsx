import { View } from "react-native";

// A direct child of the form's scroll view. Its children say when one of their fields has focus.
export const FormSection = ({ name, scroll, children }) => (
  <View onLayout={({ nativeEvent }) => scroll.noteLayout(name, nativeEvent.layout)}>
    {children({ onFocus: () => scroll.noteUse(name), onBlur: () => scroll.noteUse(null) })}
  </View>
);
