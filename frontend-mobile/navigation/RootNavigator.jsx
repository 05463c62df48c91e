import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { withBackSteps } from "@/navigation/backSteps";
import { TabNavigator } from "@/navigation/TabNavigator";
import AdjustPhotoScreen from "@/screens/AdjustPhotoScreen";
import AppearanceScreen from "@/screens/AppearanceScreen";
import BowlScreen from "@/screens/BowlScreen";
import CameraScreen from "@/screens/CameraScreen";
import DraftsScreen from "@/screens/DraftsScreen";
import EditorScreen from "@/screens/EditorScreen";
import ExportScreen from "@/screens/ExportScreen";
import FriendScreen from "@/screens/FriendScreen";
import GuideScreen from "@/screens/GuideScreen";
import ImportScreen from "@/screens/ImportScreen";
import PhotoPairsScreen from "@/screens/PhotoPairsScreen";
import PhotoZoomScreen from "@/screens/PhotoZoomScreen";
import PrivacyScreen from "@/screens/PrivacyScreen";
import ShopScreen from "@/screens/ShopScreen";
import SignInScreen from "@/screens/SignInScreen";
import VersionScreen from "@/screens/VersionScreen";

const Stack = createNativeStackNavigator();

const SIGNED_OUT_SCREENS = { SignIn: SignInScreen, Privacy: PrivacyScreen };
const SIGNED_IN_SCREENS = {
  Tabs: TabNavigator,
  Camera: CameraScreen,
  Editor: EditorScreen,
  Drafts: DraftsScreen,
  AdjustPhoto: AdjustPhotoScreen,
  PhotoPairs: PhotoPairsScreen,
  Bowl: BowlScreen,
  Shop: ShopScreen,
  PhotoZoom: PhotoZoomScreen,
  Friend: FriendScreen,
  Appearance: AppearanceScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  Guide: GuideScreen,
  Privacy: PrivacyScreen,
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
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={withBackSteps}>
        {Object.entries(screens).map(([name, component]) => (
          // With its navigationKey, a screen of both lists closes on signing in or out.
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            navigationKey={String(isSignedIn)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
