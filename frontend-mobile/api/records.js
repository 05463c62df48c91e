import { briefRecord, wholeRecord } from "@ramen-log/domain/records/versions";

const OPTIONS = { timeout: 60_000 };

const withWholeRecords = (reply) => ({ ...reply, records: reply.records.map(wholeRecord) });

// With `brief`, the reply lists in `storedAsSent` the ids of records that it need not repeat.
export const pushRecordsApi = async (client, records, { brief }) =>
  withWholeRecords(
    await client.put("/records", { records: records.map(briefRecord), brief }, OPTIONS),
  );

export const pullRecordsApi = async (client, since) =>
  withWholeRecords(await client.get("/records", { ...OPTIONS, params: { since, brief: true } }));
