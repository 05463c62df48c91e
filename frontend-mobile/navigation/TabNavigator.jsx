import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { useStore } from "zustand";

import { WhatsNew } from "@/components/settings/WhatsNew";
import { useAccount } from "@/contexts/AccountContext";
import { useOfflineCopy } from "@/device/browser";
import { watchCameraLink } from "@/device/cameraLink";
import { useNoticeStore } from "@/hooks/store/useNoticeStore";
import { withBackSteps } from "@/navigation/backSteps";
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

// Mounted for as long as an account is open.
export const TabNavigator = ({ navigation }) => {
  const { photos } = useAccount();
  // A reload would lose these two.
  const hasPickedPhotos = useStore(photos.progress, ({ batch }) => Boolean(batch));
  const offersUndo = useNoticeStore(({ notice }) => Boolean(notice?.action));
  useOfflineCopy({ isBusy: hasPickedPhotos || offersUndo });
  useEffect(() => watchCameraLink(() => navigation.navigate("Camera")), [navigation]);

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        layout={withBackSteps}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        {TABS.map(({ name, component, ...options }) => (
          <Tabs.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Tabs.Navigator>
      <WhatsNew />
    </>
  );
};
