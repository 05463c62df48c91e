import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SvgXml } from "react-native-svg";

import { BowlMap } from "@/components/map/BowlMap";
import { MiniMap } from "@/components/map/MiniMap";
import { PlacePicker } from "@/components/map/PlacePicker";

import {
  eventAt,
  MapView,
  mountedMarkers,
  nativeMap,
  pretendBuild,
  reportMapReady,
} from "./mapSupport";

const SHIBUYA = { lat: 35.658, lng: 139.7016 };
const north = (degrees) => ({ ...SHIBUYA, lat: SHIBUYA.lat + degrees });

const bowlsOf = (contents) =>
  contents.map((content, index) => ({
    id: `bowl ${index}`,
    shopName: `Shop ${index}`,
    eatenAt: "2026-03-01T03:00:00.000Z",
    ...content,
  }));

const show = (element) => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  return render(element, { wrapper });
};

const showReady = async (element) => {
  show(element);
  await reportMapReady();
};
const press = async (testID) => fireEvent(await screen.findByTestId(testID), "press", eventAt({}));

describe("with a Google key", () => {
  let moves;
  beforeEach(() => {
    pretendBuild({ [Platform.OS]: true });
    moves = jest.spyOn(MapView.prototype, "animateToRegion").mockImplementation(() => {});
  });
  afterEach(() => moves.mockRestore());

  test("draws named pins of three kinds on Google's tiles, and gives a pin's bowls", async () => {
    const bowls = bowlsOf([
      { shopName: "月影", ...north(0) },
      { shopName: "月影", ...north(0.0002) },
      { shopName: "星", isFavorite: true, ...north(0.02) },
      { shopName: "海", friendId: "ben", ...north(0.04) },
    ]);
    const onPressPin = jest.fn();
    await showReady(<BowlMap bowls={bowls} onPressPin={onPressPin} />);
    await press("pin-own");

    expect(nativeMap().props.provider).toBe("google");
    expect(mountedMarkers().map(({ props }) => props.accessibilityLabel)).toEqual(
      expect.arrayContaining([
        "月影, 2 bowls",
        "星, favourite, 1 bowl",
        "海, from friends, 1 bowl",
      ]),
    );
    expect(onPressPin.mock.calls).toEqual([[bowls.slice(0, 2)]]);
  });

  test("mounts few markers for thousands of shops, zoomed out and in", async () => {
    const shops = Array.from({ length: 3000 }, (_, index) => ({
      lat: 35 + (index % 60) / 100,
      lng: 139 + Math.floor(index / 60) / 100,
    }));
    await showReady(<BowlMap bowls={bowlsOf(shops)} onPressPin={() => {}} />);
    const [cluster] = await screen.findAllByTestId("pin-cluster");
    expect(mountedMarkers().length).toBeLessThan(200);

    fireEvent(cluster, "press", eventAt({}));
    const [region] = moves.mock.lastCall;
    expect(region.latitudeDelta).toBeLessThan(nativeMap().props.initialRegion.latitudeDelta / 2);
    const street = { ...region, latitudeDelta: 0.02, longitudeDelta: 0.02 };
    act(() => nativeMap().props.onRegionChangeComplete(street));
    expect(screen.queryByTestId("pin-cluster")).toBeNull();
    expect(mountedMarkers().length).toBeGreaterThan(0);
    expect(mountedMarkers().length).toBeLessThan(30);
  });

  test("rings a cluster in the colours of its pins", async () => {
    const bowls = bowlsOf([SHIBUYA, { ...SHIBUYA, friendId: "ben" }]);
    await showReady(<BowlMap bowls={bowls} onPressPin={() => {}} />);
    await screen.findByTestId("pin-cluster");

    const { xml } = screen.UNSAFE_getByType(SvgXml).props;
    expect(xml.match(/(?<=fill="none" stroke=")#\w+/g)).toEqual(["#C9302C", "#1F66D0"]);
  });

  test("gives the bowls of shops that share a building", async () => {
    const bowls = bowlsOf([SHIBUYA, SHIBUYA]);
    const onPressPin = jest.fn();
    await showReady(<BowlMap bowls={bowls} onPressPin={onPressPin} />);
    await press("pin-cluster");
    expect(onPressPin.mock.calls).toEqual([[bowls]]);
  });

  test("the picker takes a drag or a tap, and moves only for a place from elsewhere", async () => {
    const onPick = jest.fn();
    await showReady(<PlacePicker place={SHIBUYA} onPick={onPick} />);
    const pin = await screen.findByTestId("pin-own");
    moves.mockClear();

    expect(pin.props.draggable).toBe(true);
    fireEvent(pin, "dragEnd", eventAt(north(0.001)));
    act(() => nativeMap().props.onPress(eventAt(north(0.002))));
    expect(onPick.mock.calls).toEqual([[north(0.001)], [north(0.002)]]);
    screen.rerender(<PlacePicker place={north(0.002)} onPick={onPick} />);
    expect(moves).not.toHaveBeenCalled();

    screen.rerender(<PlacePicker place={north(1)} onPick={onPick} />);
    expect(moves.mock.calls[0][0].latitude).toBeCloseTo(north(1).lat);
  });

  test("a bowl's small map shows its pin and holds still", async () => {
    await showReady(<MiniMap {...SHIBUYA} isFavorite />);
    await screen.findByTestId("pin-favourite", { includeHiddenElements: true });
    expect(nativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe.each([
  ["with no key for this platform", { android: false, ios: false }, "bare"],
  ["in Expo Go", { android: true, ios: true }, "storeClient"],
])("%s", (_build, keys, environment) => {
  test("the outline map runs in a web view, and its taps come back as messages", async () => {
    pretendBuild(keys, environment);
    const bowls = bowlsOf([SHIBUYA]);
    const onPressPin = jest.fn();
    show(<BowlMap bowls={bowls} onPressPin={onPressPin} />);
    const webView = await screen.findByTestId("outline-map");
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();

    const { props, names } = webView.props.injectedJavaScriptObject.initialProps;
    expect(names).toEqual(["onPressPins"]);
    expect(props.pins).toMatchObject([{ ...SHIBUYA, kind: "own", shopName: "Shop 0" }]);
    const call = { actionId: "onPressPins", args: [[props.pins[0].id]] };
    const data = JSON.stringify({ type: "$$native_action", data: call });
    fireEvent(webView, "message", { nativeEvent: { data } });
    expect(onPressPin.mock.calls).toEqual([[bowls]]);
  });
});
