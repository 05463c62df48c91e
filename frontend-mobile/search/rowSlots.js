// Gives each bowl the key of the row that draws it. A bowl that stays keeps its row, and a new one
// takes over the row in its place if that bowl has left, which costs less than building one.
export const assignSlots = (bowls, previous) => {
  const slotById = new Map(previous.map(({ bowl, slot }) => [bowl.id, slot]));
  const ids = new Set(bowls.map(({ id }) => id));
  const firstUnused = Math.max(-1, ...slotById.values()) + 1;
  return bowls.map((bowl, index) => {
    const here = previous[index];
    const vacant = here && !ids.has(here.bowl.id) ? here.slot : firstUnused + index;
    return { bowl, slot: slotById.get(bowl.id) ?? vacant };
  });
};
