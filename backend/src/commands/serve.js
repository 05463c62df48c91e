import { startServer } from "../server.js";

export const usage = "serve";
export const summary = "Serve the API and the app (the default)";

const untilAskedToStop = () =>
  new Promise((resolve) => ["SIGTERM", "SIGINT"].forEach((signal) => process.on(signal, resolve)));

export const run = async ({ settings }) => {
  const askedToStop = untilAskedToStop();
  const { url, close, pairingCode } = await startServer(settings);

  const address = settings.publicUrl ?? url.replace("//127.0.0.1:", "//localhost:");
  if (pairingCode && settings.localNetworkHost) console.log(`Pairing code: ${pairingCode}`);
  console.log(`Ramen Tasting Log is ready at ${address}/ (data in ${settings.dataDir})`);

  await askedToStop;
  await close();
};
