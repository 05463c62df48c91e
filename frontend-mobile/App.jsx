import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "@/components/common/CrashBoundary";
import { NoticeBar } from "@/components/common/NoticeBar";
import { ColorsProvider } from "@/components/themed/ColorsProvider";
import { AccountProvider } from "@/contexts/AccountContext";
import { StartUpGate } from "@/navigation/StartUpGate";

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorsProvider>
          <AccountProvider>
            <CrashBoundary>
              <StartUpGate />
            </CrashBoundary>
          </AccountProvider>
          <NoticeBar />
        </ColorsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
