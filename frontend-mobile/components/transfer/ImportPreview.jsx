import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Stars } from "@/components/bowl/Stars";
import { ActionButton } from "@/components/button/ActionButton";
import { BottomBar } from "@/components/common/BottomBar";
import { InfoCard } from "@/components/common/InfoCard";
import { SectionLabel } from "@/components/common/SectionLabel";
import { FieldError } from "@/components/input/TextField";
import { AppText } from "@/components/themed/AppText";
import { SheetColumns } from "@/components/transfer/SheetColumns";
import { EncodingQuestion, SheetQuestions } from "@/components/transfer/SheetQuestions";
import { countLines, transferErrorText } from "@/components/transfer/TransferStatus";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { eatenDayText } from "@/utils/dateText";

const BOWLS_SHOWN = 3;
const SKIPPED_PER_PAGE = 50;

const PreviewBowl = ({ bowl }) => {
  const soup = bowl.soupType === "other" ? [] : [t(`soups.${bowl.soupType}`)];
  const lines = [bowl.dish, [...soup, ...bowl.soupTags].join(" · ")].filter(Boolean);
  return (
    <View testID="preview-bowl" style={styles.bowl}>
      <AppText variant="caption" tone="muted">
        {eatenDayText(bowl)}
      </AppText>
      <AppText variant="strong">{bowl.shopName}</AppText>
      <Stars count={bowl.stars} />
      {lines.length > 0 && <AppText variant="small">{lines.join("\n")}</AppText>}
      {bowl.memo !== "" && (
        <AppText variant="small" tone="muted">
          {bowl.memo}
        </AppText>
      )}
    </View>
  );
};

const skippedText = ({ line, sheet, number, cause, value }) => {
  const kind = number ? "bowl" : sheet ? "sheet" : "line";
  const where = t(`transfer.where.${kind}`, { line, sheet, number });
  return `${where}${t(`transfer.causes.${cause}`, { value })}`;
};

const SkippedRows = ({ skipped }) => {
  const [shown, setShown] = useState(SKIPPED_PER_PAGE);
  return (
    <>
      <SectionLabel>{t("transfer.import.skippedTitle")}</SectionLabel>
      <AppText testID="skipped-rows" selectable variant="prose">
        {skipped.slice(0, shown).map(skippedText).join("\n")}
      </AppText>
      {shown < skipped.length && (
        <ActionButton
          kind="plain"
          label={t("transfer.import.showMore")}
          onPress={() => setShown(shown + SKIPPED_PER_PAGE)}
        />
      )}
    </>
  );
};

// `importing` is what useImport gives.
export const ImportPreview = ({ fileName, importing }) => {
  const { preview, choices, choose, isText, task } = importing;
  const { added, updated, photos, lackingPhotos, known, bowls, sheet } = preview;
  const needs = sheet?.needs;
  // Until then, every row would be listed for the same cause.
  const skipped = needs ? [] : preview.skipped;
  const counts = { updated, photos, lackingPhotos, known, skipped: skipped.length };
  return (
    <>
      <ScrollView testID="import-preview" tabIndex={0} contentContainerStyle={styles.content}>
        <AppText variant="small" tone="muted">
          {fileName}
        </AppText>
        <AppText role="heading" variant="title">
          {needs ? t(`transfer.needs.${needs}`) : t("transfer.preview.added", { count: added })}
        </AppText>
        {!needs &&
          countLines("preview", counts).map((line) => (
            <AppText key={line} variant="prose" tone="muted">
              {line}
            </AppText>
          ))}
        <FieldError message={task.error && transferErrorText(task.error)} />
        {sheet && <SheetQuestions sheet={sheet} onChoose={choose} />}
        {bowls.length > 0 && (
          <>
            <SectionLabel>{t("transfer.import.firstBowls")}</SectionLabel>
            <InfoCard>
              {bowls.slice(0, BOWLS_SHOWN).map((bowl) => (
                <PreviewBowl key={bowl.id} bowl={bowl} />
              ))}
            </InfoCard>
          </>
        )}
        {sheet && <SheetColumns sheet={sheet} choices={choices} onChoose={choose} />}
        {isText && <EncodingQuestion chosen={choices.encoding} onChoose={choose} />}
        {skipped.length > 0 && <SkippedRows skipped={skipped} />}
      </ScrollView>
      <BottomBar>
        <ActionButton
          testID="import-confirm"
          label={t("transfer.import.confirm")}
          disabled={Boolean(needs)}
          onPress={() => task.start()}
          style={styles.confirm}
        />
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  bowl: { gap: 2, padding: SPACE.md },
  confirm: { flex: 1 },
});
