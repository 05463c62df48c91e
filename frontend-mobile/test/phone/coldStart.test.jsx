import "./support/hermes";

import { act, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";

import {
  gone,
  launch,
  quit,
  setUpWholeApp,
  shownThumbnail,
  signIn,
  tap,
  type,
} from "./support/app";
import { readFile } from "./support/fakes/cacheFiles";
import { setConnected } from "./support/fakes/network";

const server = setUpWholeApp();

// Each cuts the phone off, and gives what restores its connection.
const OUTAGES = {
  "in airplane mode": () => {
    setConnected(false);
    return () => setConnected(true);
  },
  // The phone reports a network, and every request hangs.
  "with one bar and no replies": () => {
    const realFetch = host.fetch;
    let restore;
    const restored = new Promise((resolve) => (restore = resolve));
    host.fetch = (...args) => restored.then(() => realFetch(...args));
    return restore;
  },
};

test.each(Object.keys(OUTAGES))(
  "a cold start %s opens the diary and logs a bowl",
  async (outage) => {
    const account = await server.account(outage);
    await account.addBowls([{ shopName: "月影", memo: "煮干し", photo: true }]);
    launch();
    await signIn(outage);
    await shownThumbnail();
    await quit();

    const reconnect = OUTAGES[outage]();
    launch();
    expect(await host.sharp(readFile(await shownThumbnail())).metadata()).toMatchObject({
      width: 400,
    });
    await tap("open-camera");
    await tap("shutter");
    await type("shop-name", "星空軒");
    await tap("star-4");
    await tap("save");
    await screen.findByTestId("pending-badge");

    await type("search", "niboshi");
    expect(await screen.findByTestId("match")).toHaveTextContent("煮干し");
    await type("search", "星空");
    await screen.findByText("星空軒");
    await userEvent.press(within(screen.getByTestId("bowl-row")).getByRole("button"));
    shareAsync.mockClear();
    await userEvent.press(await screen.findByLabelText("Share the photo"));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [sharedUri] = shareAsync.mock.lastCall;
    expect(sharedUri).toMatch(/ramen-\d{4}-\d\d-\d\d\.jpg$/);
    expect(await host.pictures.formatOf(readFile(sharedUri))).toEqual(
      host.pictures.SAVED_FORMATS.photo,
    );
    expect(await account.listBowls()).toHaveLength(1);

    await tap("back");
    await screen.findByTestId("pending-badge");
    act(reconnect);
    await gone("pending-badge");
    expect(await account.listBowls()).toHaveLength(2);
  },
);
