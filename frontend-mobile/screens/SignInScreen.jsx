import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { GoogleButton } from "@/components/account/GoogleButton";
import { Noren } from "@/components/account/Noren";
import { BowlMark } from "@/components/common/BowlMark";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE } from "@/constants/sizes";
import { useAccountState } from "@/contexts/AccountContext";
import { useColors } from "@/contexts/ColorsContext";
import { useSignIn } from "@/hooks/useSignIn";
import { errorText } from "@/utils/errorText";

export default function SignInScreen({ navigation }) {
  const colors = useColors();
  const { signIn, isBusy, error } = useSignIn();
  const { error: sessionEnd } = useAccountState();
  const problem = error ?? sessionEnd;
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.page }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Noren />
        <View style={styles.welcome}>
          <BowlMark size={136} />
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_TEXT_SCALE.header}
            style={styles.centred}
          >
            {t("appName")}
          </AppText>
          <AppText variant="prose" tone="muted" style={styles.centred}>
            {t("account.tagline")}
          </AppText>
        </View>
        <View>
          <AppText variant="caption" tone="muted" style={styles.centred}>
            {t("account.privacy")}
          </AppText>
          <Tappable
            testID="sign-in-privacy"
            role="link"
            onPress={() => navigation.navigate("Privacy")}
          >
            <AppText variant="small" tone="accent" style={styles.centred}>
              {t("privacy.title")}
            </AppText>
          </Tappable>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {problem && (
          <View
            testID="sign-in-problem"
            role="alert"
            style={[styles.problem, { backgroundColor: error ? colors.errorWash : colors.fill }]}
          >
            <AppText variant="small" tone={error ? "error" : "text"} style={styles.centred}>
              {errorText(problem, "account")}
            </AppText>
          </View>
        )}
        <GoogleButton isBusy={isBusy} onPress={signIn} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.xl, paddingBottom: 0 },
  footer: { gap: SPACE.md, padding: SPACE.xl, paddingTop: SPACE.md },
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACE.md },
  centred: { textAlign: "center" },
  problem: { padding: SPACE.md, borderRadius: RADIUS.panel },
});
