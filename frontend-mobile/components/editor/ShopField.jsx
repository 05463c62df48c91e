import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ShopSuggestions } from "@/components/editor/ShopSuggestions";
import { VisitNote } from "@/components/editor/VisitNote";
import { TextField } from "@/components/input/TextField";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useShopChoice } from "@/hooks/editor/useShopChoice";
import { useShopOffers } from "@/hooks/editor/useShopOffers";

export const ShopField = ({ form, position, ...focusHandlers }) => {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "shopName" });
  const [filled, fix] = useWatch({ control, name: ["filled", "fix"] });
  const { revision, choose, clear, noteTyping } = useShopChoice(form);
  const [wasNamed] = useState(field.value !== "");
  const offers = useShopOffers(field.value, fix ?? position);

  const handleType = (text) => {
    field.onChange(text);
    noteTyping();
  };

  return (
    <>
      <TextField
        testID="shop-name"
        label={t("editor.shopName")}
        value={field.value}
        revision={revision}
        error={fieldState.error?.message}
        // A new revision is a new input, so clearing the shop brings the keyboard back too.
        autoFocus={revision === 0 ? !wasNamed : field.value === ""}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={handleType}
        {...focusHandlers}
      />
      <View style={styles.below}>
        {filled && <VisitNote control={control} onClear={clear} />}
        {!filled && offers?.length > 0 && <ShopSuggestions shops={offers} onChoose={choose} />}
        {!filled && offers?.length === 0 && (
          <AppText variant="small" tone="muted">
            {t("editor.shopHint")}
          </AppText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  below: { minHeight: 56, justifyContent: "center", paddingTop: SPACE.sm },
});
