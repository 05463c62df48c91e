import { ORIGINAL_FIELDS } from "@ramen-log/domain/records/fields";
import { withEveryField } from "@ramen-log/domain/records/versions";

const TIMEOUT_MS = 60_000;
// Four full batches at once still get through a line that is throttled to 128 kbit/s.
const UPLOAD_MS_PER_RECORD = 300;

const readRecords = (reply) => ({ ...reply, records: reply.records.map(withEveryField) });

// The reply lists in `storedAsSent` the ids of records that it need not repeat.
export const pushRecordsApi = async (client, records) => {
  const timeout = Math.max(TIMEOUT_MS, records.length * UPLOAD_MS_PER_RECORD);
  return readRecords(await client.put("/records", { records, brief: true }, { timeout }));
};

// The reply's `fields` are those that the server stores.
export const pullRecordsApi = async (client, since, limit) => ({
  fields: ORIGINAL_FIELDS,
  ...readRecords(
    await client.get("/records", { timeout: TIMEOUT_MS, params: { since, limit, brief: true } }),
  ),
});
