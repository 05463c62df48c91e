import { createReader } from "exifreader/core";
import { heic, jpeg } from "exifreader/formats";
import { icc } from "exifreader/groups";

const reader = createReader({ formats: [jpeg, heic], groups: [icc] });

// Display P3 is the wide gamut that phones shoot in. Each maker words its profile's name differently.
export const isDisplayP3 = async (bytes) => {
  const tags = await reader.load(bytes).catch(() => ({}));
  return /P3/.test(tags.icc?.["ICC Description"]?.description);
};
