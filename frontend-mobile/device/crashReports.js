import { Platform } from "react-native";

import { readSentryDsn } from "@/config/sentryDsn";
import { APP_VERSION, BUILD_NUMBER } from "@/config/version";
import { privateReport } from "@/utils/privateReport";

const KEPT_INTEGRATIONS = ["Dedupe", "GlobalHandlers", "ReactNativeErrorHandlers", "SdkInfo"];

// What the native SDK reports on its own would not pass through `beforeSend`.
const NATIVE_ONLY_DELIVERS = {
  enableAppHangTracking: false,
  enableAutoSessionTracking: false,
  enableNativeCrashHandling: false,
  enableNativeNagger: false,
  enableNdk: false,
  enableWatchdogTerminationTracking: false,
};

let sentryStarted;

const startSentry = async () => {
  const dsn = await readSentryDsn();
  if (!dsn) return null;
  const sentry = await import("@sentry/react-native");
  sentry.init({
    ...NATIVE_ONLY_DELIVERS,
    dsn,
    release: `ramen-tasting-log@${APP_VERSION}`,
    dist: `${Platform.OS}-${BUILD_NUMBER}`,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoPerformanceTracing: false,
    integrations: (defaults) => defaults.filter(({ name }) => KEPT_INTEGRATIONS.includes(name)),
    beforeSend: (event, hint) => privateReport(event, hint.originalException),
  });
  return sentry;
};

// Without a DSN, or when Sentry cannot be loaded, the app runs on without reports.
export const startCrashReports = () => (sentryStarted ??= startSentry().catch(() => null));

export const reportCrash = async (error) => (await startCrashReports())?.captureException(error);
