import path from "node:path";

// A backup has the same layout as the server's own data folder.
export const dataPathsIn = (dataDir) => ({
  dataDir,
  sqliteFile: path.join(dataDir, "server.sqlite"),
  photoDir: path.join(dataDir, "photos"),
  secretFile: path.join(dataDir, "signing-secret"),
});
