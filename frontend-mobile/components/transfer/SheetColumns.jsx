import { cutToLength } from "@ramen-log/domain/text/length";
import xor from "lodash/xor";
import { useState } from "react";

import { ActionButton } from "@/components/button/ActionButton";
import { ListRow } from "@/components/common/ListRow";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Sheet } from "@/components/modals/Sheet";
import { t } from "@/constants/i18n";

const ALWAYS_SHOWN = ["date", "shopName", "dish", "stars", "soup", "memo"];
const SHOWN_CHARACTERS = 30;

const shortened = (text) => {
  const start = cutToLength(text.split("\n")[0], SHOWN_CHARACTERS);
  return start === text ? text : `${start}…`;
};

const nameOf = ({ headings }, column) =>
  shortened(headings[column]) || t("transfer.columns.unnamed", { number: column + 1 });

const exampleOf = ({ examples }, column) => shortened(examples[column] ?? "");

const ColumnSheet = ({ sheet, field, onPick, onClose }) => {
  const title = t(`transfer.fields.${field}`);
  const chosen = sheet.columns[field] ?? null;
  return (
    <Sheet title={title} onClose={onClose}>
      {[...sheet.headings.keys(), null].map((column) => (
        <ListRow
          key={column ?? "none"}
          testID={`pick-column-${column ?? "none"}`}
          role="radio"
          aria-checked={column === chosen}
          label={column === null ? t("transfer.columns.none") : nameOf(sheet, column)}
          detail={exampleOf(sheet, column)}
          trailingIcon={column === chosen ? "check" : null}
          trailingTone="accent"
          onPress={() => onPick(column)}
        />
      ))}
    </Sheet>
  );
};

// Which column fills each field, and which of the other columns go into the memo.
export const SheetColumns = ({ sheet, choices, onChoose }) => {
  const [pickedField, setPickedField] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const { fields, columns, others, inMemo } = sheet;
  const shown = fields.filter(
    (field) => showsAll || field in columns || ALWAYS_SHOWN.includes(field),
  );

  const handlePick = (column) => {
    onChoose({ columns: [...(choices.columns ?? []), { [pickedField]: column }] });
    setPickedField(null);
  };

  return (
    <>
      <SectionLabel>{t("transfer.columns.title")}</SectionLabel>
      {shown.map((field) => (
        <ListRow
          key={field}
          testID={`column-for-${field}`}
          label={t(`transfer.fields.${field}`)}
          detail={
            field in columns
              ? [nameOf, exampleOf]
                  .map((textOf) => textOf(sheet, columns[field]))
                  .filter(Boolean)
                  .join(" · ")
              : t("transfer.columns.none")
          }
          tone={field === sheet.needs ? "error" : undefined}
          onPress={() => setPickedField(field)}
        />
      ))}
      {shown.length < fields.length && (
        <ActionButton
          testID="more-fields"
          kind="plain"
          label={t("transfer.columns.more")}
          onPress={() => setShowsAll(true)}
        />
      )}
      {others.length > 0 && <SectionLabel>{t("transfer.columns.others")}</SectionLabel>}
      {others.map((column) => (
        <ListRow
          key={column}
          testID={`keep-column-${column}`}
          role="checkbox"
          aria-checked={inMemo.includes(column)}
          label={nameOf(sheet, column)}
          detail={exampleOf(sheet, column)}
          trailingIcon={inMemo.includes(column) ? "checkbox-marked" : "checkbox-blank-outline"}
          trailingTone={inMemo.includes(column) ? "accent" : undefined}
          onPress={() => onChoose({ omitted: xor(choices.omitted, [column]) })}
        />
      ))}
      {pickedField && (
        <ColumnSheet
          sheet={sheet}
          field={pickedField}
          onPick={handlePick}
          onClose={() => setPickedField(null)}
        />
      )}
    </>
  );
};
