// Habits change, and a bounded look keeps the editor as quick in year thirty as in week one.
const BOWLS_CONSIDERED = 500;
const TAG_COUNT = 12;

export const listMostUsedTags = async (db) => {
  const rows = await db.query(
    `SELECT tag.value AS tag
     FROM (SELECT row_id, soup_tags FROM bowls WHERE deleted_at IS NULL
           ORDER BY row_id DESC LIMIT ${BOWLS_CONSIDERED}) AS bowl, json_each(bowl.soup_tags) AS tag
     GROUP BY tag.value ORDER BY count(*) DESC, max(bowl.row_id) DESC, min(tag.key)
     LIMIT ${TAG_COUNT}`,
  );
  return rows.map(({ tag }) => tag);
};
