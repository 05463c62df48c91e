import zip from "lodash/zip";

// Newest first. A feature's words are under "features" in the settings locale files.
export const RELEASES = [
  {
    version: "1.1.0",
    features: [
      { id: "shops", icon: "storefront-outline" },
      { id: "recall", icon: "magnify" },
      { id: "calendar", icon: "calendar-month-outline" },
      { id: "transfer", icon: "tray-arrow-down" },
      { id: "home", icon: "home-outline" },
    ],
  },
  { version: "1.0.1", features: [{ id: "speed", icon: "lightning-bolt-outline" }] },
  {
    version: "1.0.0",
    features: [
      { id: "camera", icon: "camera-outline" },
      { id: "search", icon: "magnify" },
      { id: "map", icon: "map-marker-outline" },
      { id: "friends", icon: "account-multiple-outline" },
    ],
  },
];

const partsOf = (version) => version.split(".").map((part) => parseInt(part, 10));

// As numbers, so that 1.10 follows 1.9. A missing part is 0.
export const isLaterVersion = (version, other) =>
  zip(partsOf(version), partsOf(other))
    .map(([part = 0, otherPart = 0]) => part - otherPart)
    .find((difference) => difference !== 0) > 0;
