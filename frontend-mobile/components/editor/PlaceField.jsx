import { hasPosition } from "@ramen-log/domain/geo/distance";
import { HOME_RADIUS_METRES, isAtHome, saysAtHome } from "@ramen-log/domain/records/atHome";
import { useState } from "react";
import { Platform } from "react-native";

import { SectionLabel } from "@/components/common/SectionLabel";
import { PlaceSheet } from "@/components/editor/PlaceSheet";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { FieldError } from "@/components/input/TextField";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { listHomesNear } from "@/database/editorHints";
import { TOPICS } from "@/database/topics";
import { openSystemSettings } from "@/device/systemSettings";
import { useDraftForm, useDraftValue, useEditorQuery } from "@/hooks/editor/useDraftForm";
import { useWhereIAm } from "@/hooks/editor/useDraftLocation";
import { useTownText } from "@/hooks/queries/useTowns";
import { pickingShop } from "@/utils/draftEvidence";
import { NO_PLACE, placeFrom } from "@/utils/draftPlace";
import { placeSummary } from "@/utils/editorText";

const FIXED_IN_SETTINGS = Platform.OS === "web" ? [] : ["denied", "imprecise"];

// The same rule as the server's, which is what keeps a place from friends.
const WhatFriendsSee = ({ place }) => {
  const { bowlId } = useDraftForm();
  const atHome = useDraftValue(saysAtHome);
  const { data: homes } = useEditorQuery([TOPICS.bowls, "homes", bowlId, place], (journal) =>
    listHomesNear(journal, { ...place, id: bowlId }, HOME_RADIUS_METRES),
  );
  const isPrivate = homes && isAtHome({ ...place, atHome }, homes);
  return (
    <AppText testID="friends-see" variant="small" tone="muted">
      {homes ? t(isPrivate ? "editor.placeIsPrivate" : "editor.placeIsShared") : " "}
    </AppText>
  );
};

export const PlaceField = ({ near }) => {
  const { change, getValues } = useDraftForm();
  const place = useDraftValue(placeFrom);
  const town = useTownText(place);
  const whereIAm = useWhereIAm();
  const [isMapOpen, setMapOpen] = useState(false);
  const isPlaced = hasPosition(place);

  // `shop` is the one that the user found in the sheet, if any.
  const handleChoose = (chosen, shop) => {
    const isNamed = getValues().shopName.trim() !== "";
    whereIAm.cancel();
    setMapOpen(false);
    change({ ...(shop && !isNamed && pickingShop(shop)), ...placeFrom(chosen) });
  };

  return (
    <>
      <SectionLabel>{t("bowl.place")}</SectionLabel>
      <AppText testID="place-summary" tone={isPlaced ? "text" : "muted"}>
        {placeSummary(place, town)}
      </AppText>
      {isPlaced && <WhatFriendsSee place={place} />}
      <ChipGroup>
        <Chip
          testID="use-position"
          icon="crosshairs-gps"
          text={t(whereIAm.isLocating ? "editor.locating" : "editor.here")}
          onPress={whereIAm.ask}
        />
        <Chip
          testID="pick-place"
          icon="map-marker-outline"
          text={t("editor.onMap")}
          onPress={() => setMapOpen(true)}
        />
        {isPlaced && (
          <Chip
            testID="remove-place"
            icon="close"
            text={t("editor.removePlace")}
            onPress={() => handleChoose(NO_PLACE)}
          />
        )}
        {FIXED_IN_SETTINGS.includes(whereIAm.problem) && (
          <Chip
            testID="location-settings"
            icon="cog-outline"
            text={t("editor.location.openSettings")}
            onPress={() => openSystemSettings()}
          />
        )}
      </ChipGroup>
      <FieldError message={whereIAm.problem && t(`editor.location.${whereIAm.problem}`)} />
      {whereIAm.isLocating && (
        <AppText variant="small" tone="muted">
          {t("editor.locatingHint")}
        </AppText>
      )}
      {isMapOpen && (
        <PlaceSheet
          place={isPlaced ? place : null}
          near={near}
          onChoose={handleChoose}
          onClose={() => setMapOpen(false)}
        />
      )}
    </>
  );
};
