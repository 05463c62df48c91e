// Cuts Japan out of world-atlas's finest outlines, which are too heavy for the app to load whole.
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";

const JAPAN_ID = "392";
const mobile = new URL("../frontend-mobile/", import.meta.url);
const world = createRequire(mobile)("world-atlas/countries-10m.json");
const japan = world.objects.countries.geometries.find(({ id }) => id === JAPAN_ID);

// TopoJSON writes an arc that runs backwards as the complement of its index.
const arcs = [];
const keepArc = (index) =>
  index < 0 ? ~(arcs.push(world.arcs[~index]) - 1) : arcs.push(world.arcs[index]) - 1;
const islands = japan.arcs.map((rings) => rings.map((ring) => ring.map(keepArc)));

writeFileSync(
  new URL("assets/japanCoast.json", mobile),
  JSON.stringify({
    type: "Topology",
    transform: world.transform,
    objects: { japan: { ...japan, arcs: islands } },
    arcs,
  }),
);
