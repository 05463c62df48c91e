// Makes today's app or server look like 1.0.1's, which know only the original fields.
import { CONTENT_FIELDS, FIELD_DEFAULTS, ORIGINAL_FIELDS } from "@ramen-log/domain/records/fields";
import difference from "lodash/difference";
import omit from "lodash/omit";
import pick from "lodash/pick";

import { columnOf } from "@/database/jsonRows";

const NEWER_FIELDS = difference(CONTENT_FIELDS, ORIGINAL_FIELDS);

// These two are values for `network.translate`.
// The app keeps the stamps of the fields that it drops, and sends those stamps back.
export const OLDER_APP = {
  request: (record) => omit(record, NEWER_FIELDS),
  reply: (data) => {
    const asKept = (record) => ({ ...record, ...pick(FIELD_DEFAULTS, NEWER_FIELDS) });
    const rejected = data.rejected?.map((entry) =>
      entry.stored ? { ...entry, stored: asKept(entry.stored) } : entry,
    );
    return { ...data, records: data.records.map(asKept), rejected };
  },
};

const asOlderServerStores = ({
  editedAt,
  basedOn,
  replaced,
  isFinal,
  photoMayBeMissing,
  ...record
}) => ({
  ...omit(record, NEWER_FIELDS),
  editedAt: editedAt && omit(editedAt, NEWER_FIELDS),
});

export const OLDER_SERVER = {
  request: asOlderServerStores,
  reply: ({ fields, ...data }) => ({ ...data, records: data.records.map(asOlderServerStores) }),
};

// The journal loses the newer columns, so that its next opening adds them as an upgrade does.
export const upgradeApp = async (device) => {
  await device.quit();
  await device.journal.transaction(async (tx) => {
    for (const field of NEWER_FIELDS) {
      await tx.query(`ALTER TABLE bowls RENAME ${columnOf(field)} TO unused_${columnOf(field)}`);
    }
    await tx.query("DELETE FROM added_fields");
  });
  device.network.translate = null;
  await device.restart();
};
