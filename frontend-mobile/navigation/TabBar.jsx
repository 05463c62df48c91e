import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CameraButton } from "@/components/button/CameraButton";
import { RequestBadge } from "@/components/friends/RequestBadge";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { feelTick } from "@/device/haptics";

const BAR_HEIGHT = 54;
// Five labels share the width, so they stop growing sooner than other text.
const MAX_LABEL_SCALE = 1.2;

// A tab's options hold its `id`, its `icon` and whether it `hasCamera`.
export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const colors = useColors();
  const [height, setHeight] = useState(BAR_HEIGHT + insets.bottom);
  const current = state.routes[state.index];

  const handlePress = (route) => {
    feelTick();
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route !== current) navigation.navigate(route.name);
  };

  return (
    <>
      <View
        role="tablist"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[
          styles.bar,
          {
            backgroundColor: colors.bar,
            borderColor: colors.divider,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route) => {
          const { id, icon } = descriptors[route.key].options;
          const isCurrent = route === current;
          const tone = isCurrent ? "accent" : "muted";
          return (
            <Tappable
              key={route.key}
              testID={`tab-${id}`}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => handlePress(route)}
              style={styles.tab}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} tone={tone} />
              <AppText
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {t(`tabs.${id}`)}
              </AppText>
              {id === "friends" && <RequestBadge />}
            </Tappable>
          );
        })}
      </View>
      {descriptors[current.key].options.hasCamera && (
        <CameraButton above={height} onPress={() => navigation.navigate("Camera")} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: BAR_HEIGHT, alignItems: "center", gap: 1 },
  label: { fontSize: 11, fontWeight: "500" },
});
