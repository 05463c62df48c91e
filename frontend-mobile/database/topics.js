// What a transaction announces. Query keys start with a topic, so screens follow by themselves.
export const TOPICS = {
  bowls: "bowls",
  drafts: "drafts",
  recentSearches: "recentSearches",
  // The user changed a bowl on this device, so there is something to send.
  localEdit: "localEdit",
};
