import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// A flat, tappable row over a hairline. `trailingIcon` is a chevron, a tick, or null for none.
export const ListRow = ({
  icon,
  label,
  detail,
  tone,
  trailingIcon = "chevron-right",
  trailingTone,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <Tappable
      label={detail ? `${label}, ${detail}` : label}
      style={[styles.row, { borderColor: colors.divider }, style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText tone={tone} style={styles.label}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} tone={trailingTone} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1, gap: 2 },
  label: { fontWeight: "500" },
});
