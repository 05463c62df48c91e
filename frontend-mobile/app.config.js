const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const { version } = require("../package.json");

const APP_ID = process.env.APP_ID || "app.ramentastinglog";
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1";
const MAPS_KEYS = {
  android: process.env.GOOGLE_MAPS_ANDROID_KEY,
  ios: process.env.GOOGLE_MAPS_IOS_KEY,
};
const IS_PLAIN_HTTP = /^http:/.test(process.env.EXPO_PUBLIC_API_URL);

// iOS asks before an app may reach the local network, the only place where it allows plain HTTP.
const localNetworkText = (text) => IS_PLAIN_HTTP && { NSLocalNetworkUsageDescription: text };

// The motion text is never shown. expo-location links Core Motion, so Apple refuses a build without it.
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "The camera photographs your bowls for your diary.",
    NSLocationWhenInUseUsageDescription: "Your location marks the shop of each bowl on your map.",
    NSMotionUsageDescription: "The app's location library can read motion. The diary never does.",
    NSPhotoLibraryUsageDescription: "Pick a photo of a bowl to add it to your diary.",
    NSPhotoLibraryAddUsageDescription: "Save a bowl's photo to your library.",
    ...localNetworkText("Your diary syncs with your own server on this network."),
  },
  ja: {
    NSCameraUsageDescription: "記録するラーメンの撮影にカメラを使用します。",
    NSLocationWhenInUseUsageDescription: "お店の場所を地図に残すために位置情報を使用します。",
    NSMotionUsageDescription: "位置情報ライブラリに含まれる機能で、このアプリでは使用しません。",
    NSPhotoLibraryUsageDescription: "記録に使うラーメンの写真を選ぶために使用します。",
    NSPhotoLibraryAddUsageDescription: "ラーメンの写真をライブラリに保存するために使用します。",
    ...localNetworkText("同じネットワークにあるサーバーと記録を同期するために使用します。"),
  },
};

// Libraries and Expo's template declare these, and the app uses none of them.
const UNWANTED_ANDROID_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
];

// A new phone gets the journal and photos, which may hold drafts and unsent bowls. Google's cloud
// gets neither, and the session's key cannot leave the phone.
const SETTINGS_RULES = `<include domain="sharedpref" path="."/>
    <exclude domain="sharedpref" path="SecureStore.xml"/>`;
const TRANSFER_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${SETTINGS_RULES}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="."/>
    <include domain="database" path="."/>
    ${SETTINGS_RULES}
  </device-transfer>
</data-extraction-rules>
`;

const withTransferRules = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, "transfer_rules.xml"), TRANSFER_RULES);
      return mod;
    },
  ]);

const withAndroidApplication = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, {
      // A release build refuses plain HTTP unless its manifest allows it.
      "android:usesCleartextTraffic": String(IS_PLAIN_HTTP),
      "android:dataExtractionRules": "@xml/transfer_rules",
      // Before Android 12, one set of rules covers the cloud and a new phone alike.
      "android:fullBackupContent": "@xml/secure_store_backup_rules",
    });
    // Sentry's native reports of a frozen app would not pass through our content filter.
    addMetaDataItemToMainApplication(application, "io.sentry.anr.enable", "false");
    return mod;
  });

module.exports = {
  name: "Ramen Tasting Log",
  slug: "ramen-tasting-log",
  version,
  scheme: "ramenlog",
  platforms: ["android", "ios", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: { CFBundleDisplayName: "Ramen Log", ...PERMISSION_TEXTS.en } },
    ja: {
      ios: { CFBundleDisplayName: "ラーメン日記", ...PERMISSION_TEXTS.ja },
      android: { app_name: "ラーメン日記" },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptiveIcon.png",
      monochromeImage: "./assets/adaptiveIcon.png",
      backgroundColor: "#FFF6E5",
    },
    blockedPermissions: UNWANTED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  web: { output: "single", favicon: "./assets/mark.png" },
  plugins: [
    withAndroidApplication,
    withTransferRules,
    // Without scenes, a build from Xcode 27 stops at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-camera",
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ["expo-media-library", { granularPermissions: [], isAccessMediaLocationEnabled: true }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 128,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#121212" },
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios },
    ],
  ],
  extra: {
    buildNumber: BUILD_NUMBER,
    hasGoogleMaps: { android: Boolean(MAPS_KEYS.android), ios: Boolean(MAPS_KEYS.ios) },
    sentryDsn: process.env.SENTRY_DSN || undefined,
  },
};
