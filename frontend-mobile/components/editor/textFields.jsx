import { LIMITS } from "@ramen-log/domain/records/fields";
import { lengthOf } from "@ramen-log/domain/text/length";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { TextField } from "@/components/input/TextField";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useDraftForm, useDraftValue, useFieldError } from "@/hooks/editor/useDraftForm";
import { addingTypedTag } from "@/utils/tagRules";

const LONG_MEMO = 0.8 * LIMITS.memo;

// The form's text `name`. A text that the user did not type makes a new input, to which `autoFocus`
// applies again. `onType` replaces the plain change.
export const DraftTextField = ({ name, errorName = name, onType, ...props }) => {
  const { change } = useDraftForm();
  const value = useDraftValue((values) => values[name]);
  const error = useFieldError(errorName);
  const [shown, setShown] = useState({ text: value, revision: 0 });
  if (shown.text !== value) setShown({ text: value, revision: shown.revision + 1 });

  // An input that is replaced reports no blur.
  const reportBlur = useEffectEvent(() => props.onBlur());
  useLayoutEffect(() => () => reportBlur(), [shown.revision]);

  const handleType = (text) => {
    setShown({ text, revision: shown.revision });
    if (onType) onType(text);
    else change({ [name]: text });
  };

  return (
    <TextField
      value={value}
      revision={shown.revision}
      error={error}
      onChangeText={handleType}
      {...(!props.multiline && { autoComplete: "off", returnKeyType: "done" })}
      {...props}
    />
  );
};

export const MemoField = (focusProps) => {
  const length = useDraftValue(({ memo }) => (memo.length < LONG_MEMO ? 0 : lengthOf(memo.trim())));
  return (
    <>
      <DraftTextField
        testID="memo"
        name="memo"
        multiline
        label={t("bowl.memo")}
        style={styles.memo}
        contentStyle={styles.memoText}
        {...focusProps}
      />
      {length >= LONG_MEMO && (
        <AppText
          testID="memo-count"
          variant="caption"
          tone={length > LIMITS.memo ? "error" : "muted"}
          style={styles.count}
        >
          {length} / {LIMITS.memo}
        </AppText>
      )}
    </>
  );
};

export const NewTagField = (focusProps) => {
  const { change, check, clearErrors, getValues } = useDraftForm();
  const [hasAdded, setHasAdded] = useState(false);

  const handleType = (newTag) => {
    change({ newTag });
    clearErrors(["soupTags"]);
  };

  const handleAdd = () => {
    if (check("soupTags").length > 0) return;
    change(addingTypedTag(getValues()));
    setHasAdded(true);
  };

  return (
    <View style={styles.tagRow}>
      <DraftTextField
        testID="new-tag"
        name="newTag"
        errorName="soupTags"
        label={t("editor.newTag")}
        autoFocus={hasAdded}
        autoCapitalize="none"
        onType={handleType}
        onSubmitEditing={handleAdd}
        style={styles.tag}
        {...focusProps}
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
  memo: { marginTop: SPACE.sm },
  // A long memo scrolls inside the field, which therefore always fits above the keyboard.
  memoText: { maxHeight: 170 },
  count: { paddingTop: SPACE.xs, textAlign: "right" },
  tagRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.xs },
  tag: { flex: 1 },
  add: { marginTop: SPACE.sm },
});
