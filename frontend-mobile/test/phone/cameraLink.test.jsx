import "./support/hermes";

import { act, screen } from "@testing-library/react-native";

import { gone, launch, quit, restart, setUpWholeApp, signIn, tap } from "./support/app";
import { deliverLink } from "./support/fakes/linking";

setUpWholeApp();

test("ramenlog://camera opens the camera above Home, each time and only then", async () => {
  const closeCamera = async () => {
    await screen.findByTestId("no-photo");
    await tap("back");
    await gone("no-photo");
    await screen.findByText("No bowls yet");
  };
  launch();
  await signIn("Aiko");
  await quit();

  deliverLink("ramenlog://camera");
  launch();
  await closeCamera();
  await act(async () => deliverLink("ramenlog://camera"));
  await closeCamera();

  await restart();
  await screen.findByText("No bowls yet");
  await act(async () => deliverLink("ramenlog://elsewhere"));
  expect(screen.queryByTestId("no-photo")).toBeNull();
});
