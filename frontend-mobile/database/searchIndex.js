import { localDayOf } from "@ramen-log/domain/records/localTime";

import { findTowns } from "@/database/searchTowns";
import { addToIndex as addRows } from "@/database/searchWrites";

export { refreshIndex } from "@/database/searchRebuild";
export { indexingAtEnd, mergeIndex, removeFromIndex } from "@/database/searchWrites";

export const addToIndex = async (tx, bowls) => {
  const towns = await findTowns(tx, bowls);
  await tx.query(
    `UPDATE bowls SET town = value ->> 1, area_marks = value ->> 2 FROM json_each(?)
     WHERE row_id = value ->> 0`,
    [JSON.stringify(towns.map(({ town, areaMarks }, at) => [bowls[at].rowId, town, areaMarks]))],
  );
  await addRows(
    tx,
    bowls.map((bowl, at) => ({ ...bowl, ...towns[at], localDay: localDayOf(bowl) })),
  );
};
