import { hasPosition } from "@ramen-log/domain/geo/distance";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import { SectionLabel } from "@/components/common/SectionLabel";
import { PlaceSheet } from "@/components/editor/PlaceSheet";
import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { FieldError } from "@/components/input/FieldError";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { currentPosition } from "@/device/location";
import { applyChanges } from "@/hooks/editor/useDraftForm";
import { isUsableFix, withChosenPlace } from "@/utils/draftRules";

export const PlaceField = ({ form, position }) => {
  const [lat, lng, placeId, fix, mapCentre] = useWatch({
    control: form.control,
    name: ["lat", "lng", "placeId", "fix", "mapCentre"],
  });
  const [search, setSearch] = useState("idle");
  const [isMapOpen, setMapOpen] = useState(false);
  const latestRequest = useRef(0);
  const place = hasPosition({ lat, lng }) ? { lat, lng, placeId } : null;

  const handleChoose = (chosen) => {
    latestRequest.current += 1;
    setSearch("idle");
    setMapOpen(false);
    applyChanges(form, withChosenPlace(chosen));
  };

  const handleLocate = async () => {
    const request = ++latestRequest.current;
    setSearch("locating");
    const here = await currentPosition({ insist: true });
    if (request !== latestRequest.current) return;
    if (isUsableFix(here)) handleChoose(here);
    else setSearch(here ? "tooRough" : "noFix");
  };

  return (
    <>
      <SectionLabel>{t("bowl.place")}</SectionLabel>
      <AppText testID="place-summary" tone={place ? "text" : "muted"}>
        {place ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : t("bowl.noLocation")}
      </AppText>
      <ChipGroup>
        <Chip
          testID="use-position"
          icon="crosshairs-gps"
          text={t(search === "locating" ? "editor.locating" : "editor.here")}
          onPress={handleLocate}
        />
        <Chip
          testID="pick-place"
          icon="map-marker-outline"
          text={t("editor.onMap")}
          onPress={() => setMapOpen(true)}
        />
        {place && (
          <Chip
            testID="remove-place"
            icon="close"
            text={t("editor.removePlace")}
            onPress={() => handleChoose(null)}
          />
        )}
      </ChipGroup>
      {["noFix", "tooRough"].includes(search) && <FieldError message={t(`editor.${search}`)} />}
      {isMapOpen && (
        <PlaceSheet
          place={place}
          centre={mapCentre ?? fix ?? position}
          onChoose={handleChoose}
          onClose={() => setMapOpen(false)}
        />
      )}
    </>
  );
};
