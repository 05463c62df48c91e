import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { useWatch } from "react-hook-form";

import { useAccount } from "@/contexts/AccountContext";
import { suggestShops } from "@/database/shops";
import { applyChanges } from "@/hooks/editor/useDraftForm";
import { showError } from "@/hooks/store/useNoticeStore";
import { shopAtFix, withoutShopFill, withShop } from "@/utils/draftRules";

// Choosing, clearing and typing the shop. `revision` rises when the name changes without typing.
export const useShopChoice = (form) => {
  const { journal } = useAccount();
  const [revision, setRevision] = useState(0);
  const fix = useWatch({ control: form.control, name: "fix" });

  const replaceShop = (changes) => {
    applyChanges(form, { ...changes, hasChosenShop: true });
    setRevision((last) => last + 1);
  };

  const fill = (shop) => replaceShop(withShop(form.getValues(), shop));

  // Only into an empty field, and never again once the user has had their say.
  // The keyboard is left alone, since a memo may be half composed.
  const fillShopAtFix = useEffectEvent((shops) => {
    const { shopName, hasChosenShop } = form.getValues();
    const shop = shopAtFix(shops, fix);
    if (shop && !shopName && !hasChosenShop) fill(shop);
  });

  useEffect(() => {
    if (!fix) return;
    suggestShops(journal, { text: "", near: fix }).then((shops) => fillShopAtFix(shops), showError);
  }, [fix, journal]);

  return {
    revision,
    choose: (shop) => {
      Keyboard.dismiss();
      fill(shop);
    },
    clear: () => replaceShop({ ...withoutShopFill(form.getValues()), shopName: "" }),
    noteTyping: () => {
      const values = form.getValues();
      if (values.filled) applyChanges(form, withoutShopFill(values));
    },
  };
};
