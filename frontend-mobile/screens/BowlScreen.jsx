import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BowlFacts } from "@/components/bowl/BowlFacts";
import { DeleteBowlDialog } from "@/components/bowl/DeleteBowlDialog";
import { OtherVisits } from "@/components/bowl/OtherVisits";
import { ActionButton } from "@/components/button/ActionButton";
import { IconAction } from "@/components/button/IconAction";
import { BlankSlate } from "@/components/common/BlankSlate";
import { BottomBar } from "@/components/common/BottomBar";
import { Page } from "@/components/common/Page";
import { ZoomablePhoto } from "@/components/image/ZoomablePhoto";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { usePhotoExport } from "@/hooks/image/usePhotoExport";
import { useBowlQuery, useIsBeingEditedQuery } from "@/hooks/queries/useBowlQueries";
import { useBowlActions } from "@/hooks/useBowlActions";
import { eatenDayText } from "@/utils/dateText";
import { errorText } from "@/utils/errorText";

export default function BowlScreen({ navigation, route }) {
  const { id } = route.params;
  const { data: bowl, error, isPending } = useBowlQuery(id);
  const { data: isBeingEdited } = useIsBeingEditedQuery(id);
  const { edit, logAgain, toggleFavourite } = useBowlActions();
  const { share, saveToLibrary } = usePhotoExport();
  const [isDeleting, setDeleting] = useState(false);

  if (!bowl) {
    const title = error ? errorText(error) : t("errors.bowl_gone");
    return <Page>{!isPending && <BlankSlate title={title} />}</Page>;
  }

  const { photoKey } = bowl;
  const search = (query) => navigation.popTo("Tabs", { screen: "Home", params: { query } });
  const openMap = () =>
    navigation.popTo("Tabs", {
      screen: "Map",
      params: { place: { lat: bowl.lat, lng: bowl.lng } },
    });
  const openShop = () => navigation.navigate("Shop", { bowlId: id });
  const actions = (
    <>
      {photoKey && (
        <IconAction
          testID="share-photo"
          icon="share-variant-outline"
          label={t("photo.share")}
          onPress={() => share(bowl)}
        />
      )}
      {photoKey && (
        <IconAction
          testID="save-to-library"
          icon="tray-arrow-down"
          label={t("bowl.saveToLibrary")}
          onPress={() => saveToLibrary(photoKey)}
        />
      )}
      <IconAction
        testID="delete-bowl"
        icon="trash-can-outline"
        label={t("bowl.delete")}
        onPress={() => setDeleting(true)}
      />
    </>
  );

  return (
    <Page title={eatenDayText(bowl)} actions={actions}>
      <ScrollView testID="bowl-detail">
        {photoKey && <ZoomablePhoto photoKey={photoKey} />}
        <View style={styles.body}>
          <BowlFacts
            bowl={bowl}
            onSearch={search}
            onOpenShop={openShop}
            onOpenMap={openMap}
            onToggleFavourite={() => toggleFavourite(bowl)}
          />
          <OtherVisits
            bowl={bowl}
            onOpen={(visit) => navigation.push("Bowl", { id: visit.id })}
            onSeeAll={openShop}
          />
        </View>
      </ScrollView>
      <BottomBar>
        <ActionButton
          testID="edit-bowl"
          kind="quiet"
          icon="pencil-outline"
          label={t(isBeingEdited ? "bowl.continueEdit" : "bowl.edit")}
          onPress={() => edit(bowl)}
          style={styles.edit}
        />
        <ActionButton
          testID="log-again"
          icon="repeat"
          label={t("bowl.logAgain")}
          onPress={() => logAgain(bowl)}
          style={styles.logAgain}
        />
      </BottomBar>
      {isDeleting && (
        <DeleteBowlDialog id={id} shopName={bowl.shopName} onClose={() => setDeleting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, paddingTop: SPACE.sm },
  // One word cannot wrap, so with large text the other button gives way.
  edit: { flexGrow: 1, maxWidth: "55%" },
  logAgain: { flexGrow: 1, flexShrink: 1 },
});
