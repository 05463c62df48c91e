const BATCH_TIMEOUT_MS = 60_000;

export const pushRecordsApi = (client, records) =>
  client.put("/records", { records }, { timeout: BATCH_TIMEOUT_MS });

export const pullRecordsApi = (client, since) =>
  client.get("/records", { params: { since }, timeout: BATCH_TIMEOUT_MS });
