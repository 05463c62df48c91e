import { configure } from "@testing-library/react-native";

// These only end a test that hangs. A first run also compiles React Native within them.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });
