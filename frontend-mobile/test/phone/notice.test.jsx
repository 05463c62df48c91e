import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { NoticeBar } from "@/components/common/NoticeBar";
import { showNotice } from "@/hooks/store/useNoticeStore";

const KEYBOARD_OPENS = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

test("a notice stands above a keyboard that was already open", async () => {
  render(<NoticeBar />, { wrapper: SafeAreaProvider });
  const [layer] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType("View");
  fireEvent(layer, "layout", { nativeEvent: { layout: SCREEN }, persist: () => {} });
  await act(async () => {
    DeviceEventEmitter.emit(KEYBOARD_OPENS, { endCoordinates: { screenY: 544, height: 300 } });
  });
  act(() => showNotice({ text: "Out of storage" }));

  expect(layer).toContainElement(await screen.findByText("Out of storage"));
  await waitFor(() => expect(layer).toHaveStyle({ paddingBottom: 300 }));
});
