import "./support/hermes";

import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";

import {
  comeToFront,
  gone,
  launch,
  setUpWholeApp,
  shownThumbnail,
  signIn,
  tap,
  type,
} from "./support/app";
import { setConnected } from "./support/fakes/network";

const server = setUpWholeApp();

test("a diary outlives its server, and leaves a signed-out phone when it is deleted", async () => {
  launch();
  await signIn("Aiko");
  act(() => setConnected(false));
  for (const control of ["open-camera", "shutter", "star-5"]) await tap(control);
  await type("shop-name", "月影");
  await tap("save");
  const oldThumbnail = await shownThumbnail();

  await server.replaceData();
  act(() => setConnected(true));
  await signIn("Aiko");
  const thumbnail = await shownThumbnail();
  await gone("pending-badge");
  const aiko = await server.account("Aiko");
  const [{ shopName, photoKey }] = await aiko.listBowls();
  const { width } = await host.sharp(await aiko.readPhoto(photoKey)).metadata();
  expect([shopName, width]).toEqual(["月影", 1600]);
  expect([new File(oldThumbnail).exists, new File(thumbnail).exists]).toEqual([false, true]);

  for (const control of ["tab-settings", "sign-out", "confirm"]) await tap(control);
  await screen.findByTestId("sign-in");
  await aiko.call("DELETE", "/account");
  await comeToFront();
  await waitFor(() => expect(new File(thumbnail).exists).toBe(false));
  await signIn("Aiko");
  await screen.findByText("No bowls yet");
});
