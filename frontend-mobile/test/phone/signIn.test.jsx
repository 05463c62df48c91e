import "./support/hermes";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { launch, quit, restart, setUpWholeApp, signIn, tap, tapSignIn } from "./support/app";
import { deliverLink } from "./support/fakes/linking";
import { setConnected } from "./support/fakes/network";
import { secrets } from "./support/fakes/secureStore";

const server = setUpWholeApp();

const isIdle = () => waitFor(() => expect(screen.getByTestId("sign-in")).toBeEnabled());
const isSignedIn = () => screen.findByText("No bowls yet");

const statusOf = async (token) =>
  (await host.fetch(`${server.url}/records`, { headers: { authorization: `Bearer ${token}` } }))
    .status;

const everythingStored = async () =>
  JSON.stringify([...secrets, await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())]);

// The user signs in on the page, and the browser stays open until `closeBrowser(result)`.
const answerInBrowser = async (name) => {
  let answer;
  await tapSignIn(async (pageUrl) => {
    const link = await host.answerSignInPage(pageUrl, name);
    return new Promise((closeBrowser) => (answer = { link, closeBrowser }));
  });
  await waitFor(() => expect(answer).toBeDefined());
  return answer;
};

test.each(["cancel", "dismiss"])("leaving the browser by %s changes nothing", async (type) => {
  launch();
  const { closeBrowser } = await answerInBrowser("Aiko");
  expect(screen.getByTestId("sign-in")).toBeDisabled();
  closeBrowser({ type });
  await isIdle();
  expect(screen.queryByTestId("sign-in-problem")).toBeNull();
});

test.each(["success", "dismiss"])("a link that comes just before %s signs in", async (type) => {
  launch();
  const { link, closeBrowser } = await answerInBrowser("Aiko");
  await act(async () => deliverLink(link));
  closeBrowser(type === "success" ? { type, url: link } : { type });
  await isSignedIn();
});

test("a link that comes long after the browser was reported closed signs in", async () => {
  launch();
  const { link, closeBrowser } = await answerInBrowser("Aiko");
  closeBrowser({ type: "dismiss" });
  await isIdle();
  await act(async () => deliverLink(link));
  await isSignedIn();
});

test("a sign-in finishes although the app was ended while the browser was in front", async () => {
  launch();
  const { link } = await answerInBrowser("Aiko");
  await quit();
  deliverLink(link);
  launch();
  await isSignedIn();
});

test("a sign-in finishes although Android replaced the screens that began it", async () => {
  launch();
  const { link, closeBrowser } = await answerInBrowser("Aiko");
  await restart();
  await isIdle();
  closeBrowser({ type: "success", url: link });
  await isSignedIn();
});

test("a link with another state signs nobody in, however it comes", async () => {
  launch();
  const { link, closeBrowser } = await answerInBrowser("Aiko");
  const foreignLink = link.replace("state=", "state=x");
  await act(async () => deliverLink(foreignLink));
  closeBrowser({ type: "success", url: foreignLink });
  await screen.findByText("The sign-in did not finish. Please try again.");
  expect([...secrets]).toEqual([]);

  const second = await answerInBrowser("Ben");
  await quit();
  deliverLink(second.link.replace("state=", "state=x"));
  launch();
  await isIdle();
  await act(async () => deliverLink(second.link));
  await isSignedIn();
});

test("a token that an earlier install left in the keychain is erased and ended", async () => {
  launch();
  await signIn("Aiko");
  const token = secrets.get("token");
  await quit();
  expect(await statusOf(token)).toBe(200);

  await AsyncStorage.clear();
  launch();
  await isIdle();
  expect(await everythingStored()).not.toContain(token);
  await waitFor(async () => expect(await statusOf(token)).toBe(401));
});

test("one account's token never opens another's journal", async () => {
  launch();
  await signIn("Aiko");
  await quit();
  secrets.set("token", (await server.account("Ben")).token);
  launch();
  await isIdle();
  expect(screen.queryByTestId("tab-home")).toBeNull();
});

test("signing out offline keeps no token, and ends the session at the next contact", async () => {
  launch();
  await signIn("Aiko");
  const token = secrets.get("token");
  act(() => setConnected(false));
  for (const control of ["tab-settings", "sign-out", "confirm"]) await tap(control);
  await isIdle();
  await restart();
  await isIdle();
  expect(await everythingStored()).not.toContain(token.split(".")[2]);
  expect(await statusOf(token)).toBe(200);

  act(() => setConnected(true));
  await waitFor(async () => expect(await statusOf(token)).toBe(401));
  await waitFor(async () => expect(await everythingStored()).not.toContain("sessionToEnd"));
});
