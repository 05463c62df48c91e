import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import appConfig from "../../frontend-mobile/app.config.js";
import { APP_DIR, EXPO_CLI, EXPO_ENV, readJson, ROOT } from "../lib/project.js";
import { scratchFolder } from "../lib/scratch.js";

const NO_SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: "",
  GOOGLE_MAPS_IOS_KEY: "",
  EXPO_PUBLIC_API_URL: "",
};

// The native projects as Expo would write them, after every config plugin has run.
const introspect = (settings) => {
  const config = JSON.parse(
    execFileSync(process.execPath, [EXPO_CLI, "config", "--type", "introspect", "--json"], {
      cwd: APP_DIR,
      env: { ...process.env, ...EXPO_ENV, ...NO_SETTINGS, ...settings },
    }),
  );
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
};

// Android's build merges these into the app's own manifest.
const libraryPermissions = () =>
  Object.keys(readJson("frontend-mobile/package.json").dependencies)
    .map((name) => path.join(ROOT, "node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/"(android\.permission\.\w+)"/g)])
    .map(([, name]) => name);

const { config, manifest, infoPlist } = introspect();
const iosPermissions = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

test("Android gets only the permissions that the app uses", () => {
  const declared = manifest["uses-permission"].map(({ $ }) => $);
  const granted = new Set([
    ...declared.map((entry) => entry["android:name"]),
    ...libraryPermissions(),
  ]);
  for (const entry of declared) {
    if (entry["tools:node"] === "remove") granted.delete(entry["android:name"]);
  }
  assert.deepEqual([...granted].map((name) => name.split(".").at(-1)).sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_MEDIA_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS explains only the camera, location while in use, the photo library and linked motion code", () => {
  assert.deepEqual(iosPermissions.toSorted(), [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test("every permission is explained in English and in Japanese", () => {
  for (const key of iosPermissions) {
    assert.equal(infoPlist[key], config.locales.en.ios[key]);
    assert.match(config.locales.ja.ios[key], /\p{Script=Hiragana}/u);
  }
});

test("plain HTTP and Google's map are off until a setting asks for them", () => {
  const allowsHttp = ({ application }) => application[0].$["android:usesCleartextTraffic"];
  const asked = introspect({
    GOOGLE_MAPS_ANDROID_KEY: "key",
    EXPO_PUBLIC_API_URL: "http://localhost:3001",
  });

  assert.deepEqual(config.extra.hasGoogleMaps, { android: false, ios: false });
  assert.equal(allowsHttp(manifest), "false");
  assert.deepEqual(asked.config.extra.hasGoogleMaps, { android: true, ios: false });
  assert.equal(allowsHttp(asked.manifest), "true");
  assert.match(asked.infoPlist.NSLocalNetworkUsageDescription, /server/);
  assert.match(asked.config.locales.ja.ios.NSLocalNetworkUsageDescription, /サーバー/);
  assert.deepEqual(
    asked.manifest.application[0]["meta-data"].find(({ $ }) => $["android:value"] === "key").$,
    { "android:name": "com.google.android.geo.API_KEY", "android:value": "key" },
  );
});

test("iOS starts through a scene, as Xcode 27 requires", () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
});

test("Sentry sends no report of a frozen Android app, which would bypass the content filter", () => {
  const entries = manifest.application[0]["meta-data"].map(({ $ }) => $);
  const entry = entries.find((each) => each["android:name"] === "io.sentry.anr.enable");
  assert.equal(entry["android:value"], "false");
});

test("Android moves the journal and photos to a new phone, but not to the cloud", async () => {
  const { $ } = manifest.application[0];
  assert.equal($["android:fullBackupContent"], "@xml/secure_store_backup_rules");

  // Introspection skips the plugins that write files.
  const platformProjectRoot = scratchFolder();
  const { mods } = appConfig.plugins.find(({ name }) => name === "withTransferRules")({});
  await mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const file = `app/src/main/res/${$["android:dataExtractionRules"].slice(1)}.xml`;
  const rules = readFileSync(path.join(platformProjectRoot, file), "utf8");
  const sections = rules.split("<device-transfer>");
  assert.deepEqual(
    sections.map((section) => section.match(/(?<=<include domain=")\w+/g)),
    [["sharedpref"], ["file", "database", "sharedpref"]],
  );
  for (const section of sections) assert.match(section, /<exclude .*"SecureStore.xml"/);
});
