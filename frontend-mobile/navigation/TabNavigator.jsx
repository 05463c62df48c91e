import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { WhatsNew } from "@/components/settings/WhatsNew";
import { TabBar } from "@/navigation/TabBar";
import CalendarScreen from "@/screens/CalendarScreen";
import FriendsScreen from "@/screens/FriendsScreen";
import HomeScreen from "@/screens/HomeScreen";
import MapScreen from "@/screens/MapScreen";
import SettingsScreen from "@/screens/SettingsScreen";

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: "Home", component: HomeScreen, id: "home", icon: "home", hasCamera: true },
  { name: "Map", component: MapScreen, id: "map", icon: "map-marker", hasCamera: true },
  {
    name: "Calendar",
    component: CalendarScreen,
    id: "calendar",
    icon: "calendar-month",
    hasCamera: true,
  },
  { name: "Friends", component: FriendsScreen, id: "friends", icon: "account-multiple" },
  { name: "Settings", component: SettingsScreen, id: "settings", icon: "cog" },
];

export const TabNavigator = () => (
  <>
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      {TABS.map(({ name, component, ...options }) => (
        <Tabs.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tabs.Navigator>
    <WhatsNew />
  </>
);
