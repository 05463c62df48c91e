import { cutToLength } from "@ramen-log/domain/text/length";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { useColors } from "@/contexts/ColorsContext";

export const AVATAR_SIZE = 52;

// The initial lies under the picture, and shows when there is none or it cannot be fetched.
export const Avatar = ({ person }) => {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.accentWash }]}>
      <AppText variant="title" tone="accent" allowFontScaling={false}>
        {cutToLength(person.displayName.toUpperCase(), 1)}
      </AppText>
      {person.avatarUrl && (
        <Image
          source={person.avatarUrl}
          recyclingKey={person.id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
