import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { addBowl } from "@/database/bowls";
import { openJournal } from "@/database/journal";
import { listYears, NO_FILTERS } from "@/database/search";
import { openSqlite } from "@/device/sqlite";
import { useSearchControls } from "@/hooks/search/useSearchControls";
import { createBowlFeed } from "@/search/bowlFeed";

const Stack = createNativeStackNavigator();
const testOnAndroid = Platform.OS === "android" ? test : () => {};

let journal;
let feed;
const shops = () => feed.store.getState().bowls.map(({ shopName }) => shopName);

beforeAll(async () => {
  journal = await openJournal(await openSqlite("search"));
  await journal.transaction(async (tx) => {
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
beforeEach(() => {
  feed = createBowlFeed(journal);
});
afterAll(() => journal.close());

test("results page and filter although the phone binds numbers as floats", async () => {
  await feed.search("🍜 niboshi");
  await feed.scrolledTo(45, 50);
  expect(shops()).toEqual(Array.from({ length: 60 }, (_, n) => `店${n}`));

  const [year] = await listYears(journal);
  await feed.search("煮干", { ...NO_FILTERS, leastStars: 5, year });
  expect(shops()).toEqual(["店7"]);
});

testOnAndroid("Back leaves a search", async () => {
  const wrapper = ({ children }) => (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Home" initialParams={{ query: "店59" }}>
          {() => children}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  const { result } = renderHook(() => useSearchControls(feed), { wrapper });
  await waitFor(() => expect(shops()).toEqual(["店59"]));

  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitFor(() => expect(shops()).toHaveLength(50));
  const [{ isOpen }, controls] = result.current;
  expect([isOpen, controls.query()]).toEqual([false, ""]);
});
