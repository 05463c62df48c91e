import "react-native-gesture-handler/jestSetup";

// Only what needs a phone is faked. expo-file-system brings an in-memory disk of its own.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () =>
  require("./fakes/listLayout"),
);
jest.mock("@shopify/react-native-skia", () => require("./fakes/skia"));
jest.mock("expo/src/dom/base", () => ({ getBaseURL: () => "file:///www.bundle" }));
jest.mock("expo/src/dom/webview/ExpoDOMWebView", () => "WebView");
jest.mock("expo-camera", () => require("./fakes/camera"));
jest.mock("expo-constants", () => require("./fakes/constants"));
jest.mock("expo-crypto", () => require("./fakes/crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system/legacy", () => require("./fakes/legacyFileSystem"));
jest.mock("expo-image-manipulator", () => require("./fakes/imageManipulator"));
jest.mock("expo-image-picker", () => require("./fakes/imagePicker"));
// The package does not export its native half, so that is named by its path.
jest.mock("../../../../node_modules/expo-linking/build/ExpoLinking", () =>
  require("./fakes/linking"),
);
jest.mock("expo-location", () => require("./fakes/location"));
jest.mock("expo-media-library", () => require("./fakes/mediaLibrary"));
jest.mock("expo-network", () => require("./fakes/network"));
jest.mock("expo-secure-store", () => require("./fakes/secureStore"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-sqlite", () => require("./fakes/sqlite"));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("react-native-safe-area-context", () => ({
  __esModule: true,
  ...require("react-native-safe-area-context/jest/mock").default,
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native/Libraries/AppState/AppState", () => require("./fakes/appState"));
jest.mock("react-native/Libraries/Network/RCTNetworking", () => require("./fakes/http"));

// React Native's own classes, which differ from Node's and a browser's.
global.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
global.FormData = require("react-native/Libraries/Network/FormData").default;
jest.requireActual("expo/src/winter/FormData").installFormDataPatch(FormData);
