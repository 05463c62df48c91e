import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

// Where a phone's keyboard begins on the screen. In a browser it shortens the window instead.
export const useKeyboardTop = () => {
  const [top, setTop] = useState(Infinity);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", (event) => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener("keyboardWillHide", () => setTop(Infinity)),
      Keyboard.addListener("keyboardDidHide", () => setTop(Infinity)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return top;
};
