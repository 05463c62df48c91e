import { StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE } from "@/constants/sizes";
import { monthText } from "@/utils/dateText";

// `onPage` gets -1 or 1.
export const MonthPager = ({ month, onPage, onPressTitle }) => {
  const title = monthText(month);
  return (
    <View style={styles.pager}>
      <IconAction
        testID="month-previous"
        icon="chevron-left"
        size={28}
        label={t("calendar.previous")}
        onPress={() => onPage(-1)}
      />
      <Tappable
        testID="month-title"
        label={`${title}, ${t("calendar.jump")}`}
        onPress={onPressTitle}
        style={styles.title}
      >
        <AppText
          aria-live="polite"
          variant="title"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.header}
          style={styles.text}
        >
          {title}
        </AppText>
        <Icon name="menu-down" />
      </Tappable>
      <IconAction
        testID="month-next"
        icon="chevron-right"
        size={28}
        label={t("calendar.next")}
        onPress={() => onPage(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, flexDirection: "row", alignItems: "center" },
  text: { flexShrink: 1, textAlign: "center" },
});
