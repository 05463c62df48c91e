import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Location from "expo-location";

const HEAD_START_MS = 60_000;
const RETRY_PAUSE_MS = 2000;
const GOOD_ENOUGH_METRES = 25;
const LAST_ANSWER_KEY = "locationAnswer";

const fixOf = (location) =>
  location && {
    lat: location.coords.latitude,
    lng: location.coords.longitude,
    accuracy: location.coords.accuracy,
  };

// A browser that was allowed to look, and found nothing, reports this status with `granted` false.
const isAllowed = ({ status }) => status === "granted";

// A position is never essential, so every refusal and failure gives null.
const orNull = (promise) => promise.catch(() => null);

const locate = () =>
  orNull(
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
      // For browsers, where the library would otherwise accept a fix of any age.
      maximumAge: 0,
    }).then(fixOf),
  );

const ifAllowed = (find) =>
  orNull(Location.getForegroundPermissionsAsync().then((now) => (isAllowed(now) ? find() : null)));

// Neither of these prompts. `maxAge` is in milliseconds. Underground a fresh fix may never come.
export const knownPosition = (maxAge) =>
  ifAllowed(() => Location.getLastKnownPositionAsync({ maxAge }).then(fixOf));

export const quietFix = () => ifAllowed(locate);

const requestPermission = async () => {
  const permission = await Location.requestForegroundPermissionsAsync();
  await orNull(AsyncStorage.setItem(LAST_ANSWER_KEY, permission.status));
  return permission;
};

// Android reports a lapsed "Only this time" exactly as it reports a refusal, so the user's last
// answer tells them apart.
const mayPrompt = async ({ status, canAskAgain }) =>
  status === "undetermined" ||
  (canAskAgain && (await AsyncStorage.getItem(LAST_ANSWER_KEY)) !== "denied");

// Resolves to whether location may be used. It prompts unless the user has refused.
export const allowLocation = () =>
  orNull(
    Location.getForegroundPermissionsAsync().then(
      async (now) =>
        isAllowed(now) || ((await mayPrompt(now)) && isAllowed(await requestPermission())),
    ),
  );

// Only Android has a dialog that turns location on.
const turnOn = async () => {
  if (await Location.hasServicesEnabledAsync()) return true;
  await orNull(Location.enableNetworkProviderAsync());
  return Location.hasServicesEnabledAsync();
};

// For when the user asks where they are: prompts for all that is missing. Resolves to
// {canLocate, problem}, where `problem` is "off", "denied", "imprecise" or null.
export const insistOnLocation = async () => {
  const permission = await orNull(requestPermission());
  if (!permission || !isAllowed(permission)) {
    // With Location Services off, iOS reports every app as denied.
    const problem = (await Location.hasServicesEnabledAsync()) ? "denied" : "off";
    return { canLocate: false, problem };
  }
  if (!(await turnOn())) return { canLocate: false, problem: "off" };
  const { ios, android } = permission;
  const isImprecise = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
  return { canLocate: true, problem: isImprecise ? "imprecise" : null };
};

// One fix that the user has asked for: {fix, problem}. `problem` may also be "noFix".
export const askForFix = async () => {
  const { canLocate, problem } = await insistOnLocation();
  const fix = canLocate ? await locate() : null;
  return { fix, problem: canLocate && !fix ? "noFix" : problem };
};

let headStart = null;

// A fix takes seconds, so the next search is begun early. Never prompts.
export const beginLocating = () => {
  headStart = { fix: quietFix(), endsAt: Date.now() + HEAD_START_MS };
};

export const takeEarlyFix = async () => {
  const early = Date.now() < headStart?.endsAt ? headStart.fix : null;
  headStart = null;
  return early;
};

// Reports each fix until one is good enough, the time `endsAt` has come, or `onFix` resolves to
// false. It asks repeatedly because the library's watch mixes up its ids in browsers.
export const searchForFix = async (endsAt, onFix) => {
  while (Date.now() < endsAt) {
    const fix = await locate();
    if (Date.now() >= endsAt) return;
    if (fix && (!(await onFix(fix)) || fix.accuracy <= GOOD_ENOUGH_METRES)) return;
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
  }
};
