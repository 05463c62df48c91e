import xor from "lodash/xor";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { IconAction } from "@/components/button/IconAction";
import { BlankSlate } from "@/components/common/BlankSlate";
import { BottomBar } from "@/components/common/BottomBar";
import { LoadFailure } from "@/components/common/LoadFailure";
import { Page } from "@/components/common/Page";
import { RowList } from "@/components/common/RowList";
import { DiscardDialog } from "@/components/drafts/DiscardDialog";
import { DRAFT_CARD_HEIGHT, DraftCard } from "@/components/drafts/DraftCard";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";
import { removeDrafts } from "@/database/drafts";
import { useDraftIdsQuery, useDraftQuery } from "@/hooks/queries/useBowlQueries";
import { showError } from "@/hooks/store/useNoticeStore";
import { eatenMomentText } from "@/utils/dateText";

const Checkbox = ({ isOn, ...props }) => (
  <IconAction
    role="checkbox"
    aria-checked={isOn}
    icon={isOn ? "checkbox-marked" : "checkbox-blank-outline"}
    tone={isOn ? "accent" : "muted"}
    {...props}
  />
);

// Each row reads its own draft, so that the list holds only ids however many there are.
const DraftRow = ({ id, isSelected, onToggle, onOpen }) => {
  const { data: draft } = useDraftQuery(id);
  if (!draft) return <View style={styles.row} />;
  const name = draft.content.shopName.trim() || eatenMomentText(draft.content);
  return (
    <View style={styles.row}>
      <DraftCard draft={draft} onPress={onOpen} style={styles.wide} />
      <Checkbox
        testID="select-draft"
        label={t("editor.drafts.select", { name })}
        isOn={isSelected}
        onPress={() => onToggle(id)}
      />
    </View>
  );
};

export default function DraftsScreen({ navigation }) {
  const { journal, photos } = useAccount();
  const { data: ids, error, refetch } = useDraftIdsQuery();
  const [ticked, setTicked] = useState([]);
  const [isAsking, setIsAsking] = useState(false);

  if (!ids?.length) {
    return (
      <Page title={t("editor.drafts.title")}>
        {error && <LoadFailure error={error} onRetry={refetch} />}
        {ids && <BlankSlate title={t("editor.drafts.none")} hint={t("editor.drafts.noneHint")} />}
      </Page>
    );
  }

  // A ticked draft may have been saved since.
  const tickedIds = new Set(ticked);
  const selected = ids.filter((id) => tickedIds.has(id));
  const areAllSelected = selected.length === ids.length;
  const toggle = (id) => setTicked((last) => xor(last, [id]));
  const open = (draftId) => navigation.navigate("Editor", { draftId, fromList: true });
  const discard = () =>
    journal.transaction((tx) => removeDrafts(tx, selected)).then(photos.release, showError);

  const selectAll = (
    <Checkbox
      testID="select-all-drafts"
      label={t("editor.drafts.selectAll")}
      isOn={areAllSelected}
      onPress={() => setTicked(areAllSelected ? [] : ids)}
    />
  );

  return (
    <Page title={t("editor.draftCount", { count: ids.length })} actions={selectAll}>
      <RowList
        testID="draft-list"
        data={ids}
        keyExtractor={String}
        contentContainerStyle={styles.list}
        renderItem={({ item: id }) => (
          <DraftRow id={id} isSelected={tickedIds.has(id)} onToggle={toggle} onOpen={open} />
        )}
      />
      <BottomBar>
        {selected.length > 0 ? (
          <ActionButton
            testID="discard-drafts"
            kind="danger"
            icon="trash-can-outline"
            label={t("editor.drafts.discard", { count: selected.length })}
            onPress={() => setIsAsking(true)}
            style={styles.wide}
          />
        ) : (
          <ActionButton
            testID="start-drafts"
            label={t("editor.drafts.start")}
            onPress={() => open(ids[0])}
            style={styles.wide}
          />
        )}
      </BottomBar>
      {isAsking && (
        <DiscardDialog
          count={selected.length}
          onDiscard={discard}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  row: {
    minHeight: DRAFT_CARD_HEIGHT + SPACE.sm,
    flexDirection: "row",
    gap: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  wide: { flex: 1 },
});
