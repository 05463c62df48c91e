import { useRef } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { TYPEFACE } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE, TOUCH_TARGET } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useDefaultText } from "@/hooks/useDefaultText";

// Uncontrolled, since writing text back would end an IME's composition.
// To show a `text` that the user did not type, give it a new `key`.
export const SearchField = ({ text, isOpen, onOpen, onType, onSubmit, onLeave }) => {
  const colors = useColors();
  const input = useRef(null);
  const defaultText = useDefaultText(() => text);

  const handleClear = () => {
    input.current.clear();
    input.current.focus();
    onType("");
  };

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.fill, borderColor: isOpen ? colors.accent : colors.divider },
      ]}
    >
      {isOpen ? (
        <IconAction
          testID="search-leave"
          icon="arrow-left"
          size={22}
          label={t("search.leave")}
          onPress={onLeave}
        />
      ) : (
        <View style={styles.magnifier}>
          <Icon name="magnify" />
        </View>
      )}
      <TextInput
        ref={input}
        testID="search"
        role="searchbox"
        aria-label={t("search.label")}
        placeholder={t("search.placeholder")}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.field}
        defaultValue={defaultText}
        autoCapitalize="none"
        autoComplete="off"
        // On Android, false also turns off the suggestions that kana input needs.
        autoCorrect={Platform.OS === "android" ? undefined : false}
        enterKeyHint="search"
        onFocus={onOpen}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        style={[TYPEFACE, styles.input, { color: colors.text }]}
      />
      {text !== "" && (
        <IconAction
          testID="search-clear"
          icon="close-circle"
          size={18}
          tone="muted"
          label={t("search.clear")}
          onPress={handleClear}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  magnifier: { width: TOUCH_TARGET, alignItems: "center" },
  // The field's own border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
