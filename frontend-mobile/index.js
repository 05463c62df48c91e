import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { startCrashReports } from "@/device/crashReports";

import App from "./App";

preventAutoHideAsync();
startCrashReports();
registerRootComponent(App);
