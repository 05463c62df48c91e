import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { FavouriteToggle } from "@/components/bowl/FavouriteToggle";
import { ActionButton } from "@/components/button/ActionButton";
import { BottomBar } from "@/components/common/BottomBar";
import { t } from "@/constants/i18n";

export const SaveBar = ({ control, onSave }) => {
  const { field } = useController({ control, name: "isFavorite" });
  return (
    <BottomBar>
      <FavouriteToggle isOn={field.value} onToggle={() => field.onChange(!field.value)} />
      <ActionButton testID="save" label={t("editor.save")} onPress={onSave} style={styles.save} />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  save: { flex: 1 },
});
