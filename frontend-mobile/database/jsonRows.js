// A SELECT over one JSON parameter that holds rows of `width` cells each. Every row is parsed
// once, into JSONB: reading cells straight from json_each would parse it again for each cell.
export const selectJsonRows = (width) =>
  `WITH sent (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
   SELECT ${Array.from({ length: width }, (_, index) => `cells ->> ${index}`).join(", ")} FROM sent`;
