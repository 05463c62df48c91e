import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/friends/Avatar";
import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";

// `children` stand at the end of the line.
export const PersonLine = ({ person, detail, testID, children }) => (
  <View testID={testID} style={styles.line}>
    <Avatar person={person} />
    <View style={styles.text}>
      <AppText variant="strong" numberOfLines={2}>
        {person.displayName}
      </AppText>
      {detail && (
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {detail}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.sm },
  text: { flex: 1, gap: 2 },
});
