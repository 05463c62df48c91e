import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { setUpPage } from "@/device/browser";
import { startCrashReports } from "@/device/crashReports";

import App from "./App";

preventAutoHideAsync();
startCrashReports();
setUpPage();
registerRootComponent(App);
