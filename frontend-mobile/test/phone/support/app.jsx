import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { Image } from "expo-image";
import { openAuthSessionAsync } from "expo-web-browser";

import { setAppState } from "./fakes/appState";
import { setConnected } from "./fakes/network";
import { secrets } from "./fakes/secureStore";
import { openDatabases } from "./fakes/sqlite";

let App;

export const tap = async (testID) => userEvent.press(await screen.findByTestId(testID));
export const type = async (testID, text) =>
  fireEvent.changeText(await screen.findByTestId(testID), text);
// Counted first, because Jest would spend seconds describing each element that is still there.
export const gone = (testID) =>
  waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0));

export const launch = () => render(<App />);

export const quit = async () => {
  await cleanupAsync();
  await waitFor(() => expect(openDatabases.size).toBe(0));
};

export const restart = async () => {
  await quit();
  launch();
};

export const comeToFront = () => act(async () => ["background", "active"].forEach(setAppState));

// `inBrowser(pageUrl)` is what happens in the system's browser, and gives its result.
export const tapSignIn = (inBrowser) => {
  openAuthSessionAsync.mockImplementationOnce(inBrowser);
  return tap("sign-in");
};

export const signIn = async (name) => {
  await tapSignIn(async (pageUrl) => ({
    type: "success",
    url: await host.answerSignInPage(pageUrl, name),
  }));
  await screen.findByTestId("tab-home");
};

// The picture that a bowl's row shows.
export const shownThumbnail = async () => {
  const row = await screen.findByTestId("bowl-row");
  return (await waitFor(() => row.findByType(Image))).props.source.uri;
};

// Gives the test file a real backend, and each of its tests a phone that is online and signed out.
export const setUpWholeApp = () => {
  const server = { account: (name) => host.openApiAccount(server.url, name) };

  beforeAll(async () => {
    Object.assign(server, await host.startServer());
    // The address is read when its module loads.
    process.env.EXPO_PUBLIC_API_URL = server.url;
    App = require("@/App").default;
    jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  });
  afterEach(async () => {
    await quit();
    await AsyncStorage.clear();
    secrets.clear();
    setConnected(true);
  });
  afterAll(() => server.stop());

  return server;
};
