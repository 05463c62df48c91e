import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

const KINDS = {
  primary: { ground: "accent", ink: "onAccent" },
  quiet: { ground: "fill", ink: "text" },
  danger: { ground: "error", ink: "onError" },
  plain: { ink: "accent" },
};

export const ActionButton = ({
  label,
  icon,
  kind = "primary",
  isBusy,
  onPress,
  style,
  ...props
}) => {
  const colors = useColors();
  const { ground, ink } = KINDS[kind];
  return (
    <Tappable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[ground] }, style]}
      {...props}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} tone={ink} />}
        <AppText variant="strong" tone={ink} style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} style={styles.spinner} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm },
  label: { flexShrink: 1, textAlign: "center" },
  hidden: { opacity: 0 },
  spinner: { position: "absolute", alignSelf: "center" },
});
