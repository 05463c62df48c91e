import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { RefreshControl } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createClient } from "@/api/client";
import { addBowl } from "@/database/bowls";
import { newBowlId } from "@/device/ids";
import CalendarScreen from "@/screens/CalendarScreen";
import FriendScreen from "@/screens/FriendScreen";
import FriendsScreen from "@/screens/FriendsScreen";

import { openPhotoAccount } from "./support/photoAccount";

let mockAccount;
jest.mock("@/contexts/AccountContext", () => ({ useAccount: () => mockAccount }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", languageTag: "en-GB" }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

const Stack = createNativeStackNavigator();
let queryClient;

const open = (Tab) =>
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tab" component={Tab} />
          <Stack.Screen name="Friend" component={FriendScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
const tap = async (testID) => {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
};

beforeEach(async () => {
  mockAccount = await openPhotoAccount();
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
});
afterEach(() => mockAccount.photos.close());

test("the calendar starts its week as the phone does, pages by swipe and lists a day", async () => {
  const month = "2020-03";
  const bowl = { shopName: "月影", stars: 4, soupType: "miso", eatenOffset: 540 };
  await mockAccount.journal.transaction((tx) =>
    addBowl(tx, newBowlId(), { ...bowl, eatenAt: `${month}-15T03:00:00.000Z` }),
  );
  open(CalendarScreen);
  await tap("month-title");
  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map(({ children }) => children).join("")).toBe("MTWTFSS");
  fireEvent.press(await screen.findByText("2020"));
  await tap("month-bar-2020-02");
  await screen.findByTestId("day-2020-02-01");
  act(() => fireGestureHandler(getByGestureTestId("month-swipe"), [{ translationX: -120 }]));
  await screen.findByTestId(`day-${month}-01`);
  expect(screen.getByTestId("month-summary")).toHaveTextContent("1 bowlMiso 1");
  await tap(`day-${month}-15`);
  await screen.findByText("月影");
});

describe("with a server", () => {
  let server;
  beforeAll(async () => {
    server = await host.startServer();
  });
  afterAll(() => server.stop());

  test("a request is sent, a pull shows it accepted, and the friend's memo opens", async () => {
    const aiko = await host.openApiAccount(server.url, "Aiko");
    const kenji = await host.openApiAccount(server.url, "Kenji");
    await kenji.addBowls([{ shopName: "凪", memo: "煮干しが強い", isFavorite: true }]);
    const client = createClient({ serverUrl: server.url, getToken: () => aiko.token });
    mockAccount = { ...mockAccount, client, user: aiko.user };

    open(FriendsScreen);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    await screen.findByText("No friends yet");
    await tap("add-friend");
    await tap("copy-code");
    await screen.findByText("Copied");
    expect(setStringAsync).toHaveBeenCalledWith(aiko.user.friendCode);
    fireEvent.changeText(screen.getByTestId("friend-code"), kenji.user.friendCode);
    await tap("send-request");
    await screen.findByTestId("sent-row");

    await act(() => kenji.call("POST", `/friends/${aiko.user.id}/accept`));
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await tap("friend-row");
    fireEvent.press(await screen.findByText("凪"));
    await screen.findByText("煮干しが強い");
    await act(() => queryClient.cancelQueries());
  });
});
