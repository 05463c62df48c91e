import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { addBowl } from "@/database/bowls";
import { openJournal } from "@/database/journal";
import { listYears, NO_FILTERS } from "@/database/search";
import { openSqlite } from "@/device/sqlite";
import { useBowlFeed } from "@/hooks/search/useBowlFeed";
import { useSearchControls } from "@/hooks/search/useSearchControls";

const Stack = createNativeStackNavigator();
const testOnAndroid = Platform.OS === "android" ? test : () => {};

let mockJournal;
jest.mock("@/contexts/AccountContext", () => ({ useAccount: () => ({ journal: mockJournal }) }));

beforeAll(async () => {
  mockJournal = await openJournal(await openSqlite("search"));
  await mockJournal.transaction(async (tx) => {
    for (let n = 0; n < 60; n++) {
      await addBowl(tx, `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`, {
        shopName: `店${n}`,
        stars: n === 7 ? 5 : 3,
        memo: "🍜煮干し",
        eatenAt: new Date(Date.UTC(2026, 5, 60 - n)).toISOString(),
      });
    }
  });
});
afterAll(() => mockJournal.close());

const openHome = (query) => {
  const client = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home" initialParams={{ query }}>
            {() => children}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
  const shown = [];
  const { result } = renderHook(
    () => {
      const [state, controls] = useSearchControls();
      const { data, fetchNextPage } = useBowlFeed({ text: state.text, filters: state.filters });
      const shops = data?.bowls.map(({ shopName }) => shopName);
      shown.push(shops);
      return { ...state, ...controls, shops, fetchNextPage };
    },
    { wrapper },
  );
  return { home: result, shown };
};

test("results page and filter although the phone binds numbers as floats", async () => {
  const { home } = openHome("🍜 niboshi");
  await waitFor(() => expect(home.current.shops).toHaveLength(50));
  await act(() => home.current.fetchNextPage());
  await waitFor(() =>
    expect(home.current.shops).toEqual(Array.from({ length: 60 }, (_, n) => `店${n}`)),
  );

  const [year] = await listYears(mockJournal);
  act(() => home.current.filter({ ...NO_FILTERS, leastStars: 5, year }));
  await waitFor(() => expect(home.current.shops).toEqual(["店7"]));
});

test("an answer that was overtaken is never shown", async () => {
  const { home, shown } = openHome();
  act(() => home.current.type("店58"));
  act(() => home.current.type("店59"));
  await waitFor(() => expect(home.current.shops).toEqual(["店59"]));
  expect(shown).not.toContainEqual(["店58"]);
});

testOnAndroid("Back leaves a search", async () => {
  const { home } = openHome("店59");
  await waitFor(() => expect(home.current.shops).toEqual(["店59"]));

  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitFor(() => expect(home.current.shops).toHaveLength(50));
  expect(home.current).toMatchObject({ isOpen: false, text: "" });
});
