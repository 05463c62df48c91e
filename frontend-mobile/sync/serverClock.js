import { checkHealthApi } from "@/api/account";

// The server's clock as this device can tell it: {skewMs, now()}.
export const measureServerClock = async (client, deviceNow) => {
  const askedAt = deviceNow();
  const serverTime = Date.parse((await checkHealthApi(client)).time);
  const answeredAt = deviceNow();
  // A reading from within the round trip shows no skew, however slow the network is. Any other
  // is taken as the latest that it could be, so that no corrected stamp lies in the future.
  const skewMs = serverTime >= askedAt && serverTime <= answeredAt ? 0 : serverTime - answeredAt;
  return { skewMs, now: () => deviceNow() + skewMs };
};
