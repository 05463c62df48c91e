import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { TabNavigator } from "@/navigation/TabNavigator";
import AdjustPhotoScreen from "@/screens/AdjustPhotoScreen";
import AppearanceScreen from "@/screens/AppearanceScreen";
import BowlScreen from "@/screens/BowlScreen";
import CameraScreen from "@/screens/CameraScreen";
import EditorScreen from "@/screens/EditorScreen";
import FriendScreen from "@/screens/FriendScreen";
import GuideScreen from "@/screens/GuideScreen";
import PhotoZoomScreen from "@/screens/PhotoZoomScreen";
import SignInScreen from "@/screens/SignInScreen";
import VersionScreen from "@/screens/VersionScreen";

const Stack = createNativeStackNavigator();

const SIGNED_OUT_SCREENS = { SignIn: SignInScreen };
const SIGNED_IN_SCREENS = {
  Tabs: TabNavigator,
  Camera: CameraScreen,
  Editor: EditorScreen,
  AdjustPhoto: AdjustPhotoScreen,
  Bowl: BowlScreen,
  PhotoZoom: PhotoZoomScreen,
  Friend: FriendScreen,
  Appearance: AppearanceScreen,
  Guide: GuideScreen,
  Version: VersionScreen,
};

const SCREEN_OPTIONS = { headerShown: false, animation: "fade", animationDuration: 150 };
const DOCUMENT_TITLE = { formatter: () => t("appName") };

export const RootNavigator = ({ isSignedIn }) => {
  const colors = useColors();
  const base = colors.isDark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.page } };
  const screens = isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS;
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
