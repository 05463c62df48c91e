import groupBy from "lodash/groupBy";
import { Fragment, useState } from "react";
import { StyleSheet } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { ActionButton } from "@/components/button/ActionButton";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

const BOWLS_AT_A_TIME = 20;

// Lists the bowls at one pin, or at several that share a spot: the user's own, then each friend's.
export const PinCard = ({ pins, bowls, onPressBowl, onClose }) => {
  const [limit, setLimit] = useState(BOWLS_AT_A_TIME);
  const title = [...new Set(pins.map(({ shopName }) => shopName))].join(" · ");
  const byPerson = Object.values(groupBy(bowls, (bowl) => bowl.friendId ?? "own"));
  return (
    <Sheet title={title} onClose={onClose}>
      {byPerson.map((theirs) => {
        const [{ friendId = "own", friendName = t("map.you") }] = theirs;
        return (
          <Fragment key={friendId}>
            <AppText variant="small" tone="muted" style={styles.person}>
              {`${friendName} · ${t("bowlCount", { count: theirs.length })}`}
            </AppText>
            {theirs.slice(0, limit).map((bowl) => (
              <BowlRow key={bowl.id} testID="pin-bowl" bowl={bowl} onPress={onPressBowl} />
            ))}
          </Fragment>
        );
      })}
      {byPerson.some((theirs) => theirs.length > limit) && (
        <ActionButton
          kind="quiet"
          label={t("map.showMore")}
          onPress={() => setLimit(limit + BOWLS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  person: { marginBottom: SPACE.sm },
});
