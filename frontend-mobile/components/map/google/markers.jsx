import { useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Marker } from "react-native-maps";
import { SvgXml } from "react-native-svg";

import { CLUSTER_SIZE, clusterSvgOf, PIN_HEIGHT, PIN_WIDTH, pinSvgOf } from "@/constants/pinShapes";
import { pinLabelOf } from "@/utils/pins";

const DRAWING_MS = 500;
const CENTRE = { x: 0.5, y: 0.5 };

// The native map copies its child into a picture, on iOS at every frame until told to stop.
const DrawnMarker = ({ label, children, ...props }) => {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker accessibilityLabel={label} tracksViewChanges={!isDrawn} stopPropagation {...props}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
};

// On Android a screen reader finds only the title.
export const PinMarker = ({ pin, palette, onDragEnd, ...props }) => (
  <DrawnMarker
    testID={`pin-${pin.kind}`}
    label={pinLabelOf(pin)}
    title={pin.shopName ? pinLabelOf(pin) : undefined}
    draggable={Boolean(onDragEnd)}
    onDragEnd={onDragEnd}
    {...props}
  >
    <SvgXml xml={pinSvgOf(pin.kind)} width={PIN_WIDTH} height={PIN_HEIGHT} />
    {pin.count > 1 && (
      <View style={[styles.badge, { backgroundColor: palette.count }]}>
        <Text allowFontScaling={false} style={[styles.count, { color: palette.onCount }]}>
          {pin.count}
        </Text>
      </View>
    )}
  </DrawnMarker>
);

export const ClusterMarker = ({ count, kinds, label, palette, ...props }) => (
  <DrawnMarker testID="pin-cluster" label={label} anchor={CENTRE} {...props}>
    <SvgXml xml={clusterSvgOf(kinds, palette)} width={CLUSTER_SIZE} height={CLUSTER_SIZE} />
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <Text allowFontScaling={false} style={[styles.count, { color: palette.text }]}>
        {count}
      </Text>
    </View>
  </DrawnMarker>
);

const styles = StyleSheet.create({
  centre: { alignItems: "center", justifyContent: "center" },
  // Inside the pin's box, because Android cuts a marker's picture to that.
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 3,
    borderRadius: 9,
  },
  count: { fontSize: 12, fontWeight: "700" },
});
