import { ORIGINAL_FIELDS } from "@ramen-log/domain/records/fields";
import { withEveryField } from "@ramen-log/domain/records/versions";

const OPTIONS = { timeout: 60_000 };

const readRecords = (reply) => ({ ...reply, records: reply.records.map(withEveryField) });

// The reply lists in `storedAsSent` the ids of records that it need not repeat.
export const pushRecordsApi = async (client, records) =>
  readRecords(await client.put("/records", { records, brief: true }, OPTIONS));

// The reply's `fields` are those that the server stores.
export const pullRecordsApi = async (client, since) => ({
  fields: ORIGINAL_FIELDS,
  ...readRecords(await client.get("/records", { ...OPTIONS, params: { since, brief: true } })),
});
