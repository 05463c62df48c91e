import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

// The pickers run in UTC, so a wall-clock time passes through them untouched.
// Android has only dialogs: `renderButton(mode, open)` draws what opens each of them.
export const DateTimeInput = ({ label, wallClock, colors, onChange, renderButton }) => {
  const picker = {
    value: new Date(`${wallClock}Z`),
    timeZoneName: "UTC",
    onValueChange: (_event, date) => onChange(date.toISOString().slice(0, 16)),
  };
  if (Platform.OS === "android") {
    return ["date", "time"].map((mode) =>
      renderButton(mode, () => DateTimePickerAndroid.open({ ...picker, mode })),
    );
  }
  return (
    <DateTimePicker
      {...picker}
      testID="eaten-at"
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      accentColor={colors.accent}
    />
  );
};
