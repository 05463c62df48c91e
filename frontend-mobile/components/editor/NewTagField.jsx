import { useState } from "react";
import { useController, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { TextField } from "@/components/input/TextField";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { applyChanges } from "@/hooks/editor/useDraftForm";
import { withTypedTag } from "@/utils/tagRules";

export const NewTagField = ({ form, ...focusHandlers }) => {
  const { control } = form;
  const { field } = useController({ control, name: "newTag" });
  const { errors } = useFormState({ control, name: "soupTags" });
  const [revision, setRevision] = useState(0);

  const handleType = (text) => {
    field.onChange(text);
    if (errors.soupTags) form.clearErrors("soupTags");
  };

  const handleAdd = async () => {
    if (!(await form.trigger("soupTags"))) return;
    const { soupTags, newTag } = form.getValues();
    applyChanges(form, { soupTags: withTypedTag(soupTags, newTag), newTag: "" });
    setRevision((last) => last + 1);
  };

  return (
    <View style={styles.row}>
      <TextField
        testID="new-tag"
        label={t("editor.newTag")}
        value={field.value}
        revision={revision}
        error={errors.soupTags?.message}
        autoFocus={revision > 0}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={handleType}
        onSubmitEditing={() => field.value.trim() && handleAdd()}
        style={styles.field}
        {...focusHandlers}
      />
      <IconAction
        testID="add-tag"
        icon="plus"
        tone="accent"
        label={t("editor.addTag")}
        onPress={handleAdd}
        style={styles.add}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.xs },
  field: { flex: 1 },
  add: { marginTop: SPACE.sm },
});
