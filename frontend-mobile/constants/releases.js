// Newest first. A feature's words are under "features" in the settings locale files.
export const RELEASES = [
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
