import { useState } from "react";

import { BowlRow } from "@/components/bowl/BowlRow";
import { assignSlots } from "@/search/rowSlots";

export const TopRows = ({ bowls, onOpen }) => {
  const [shown, setShown] = useState({ bowls: null, rows: [] });
  if (shown.bowls !== bowls) setShown({ bowls, rows: assignSlots(bowls, shown.rows) });
  return shown.rows.map(({ bowl, slot }) => <BowlRow key={slot} bowl={bowl} onPress={onOpen} />);
};
