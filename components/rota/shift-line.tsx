import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  spokenFor,
  toneOf,
  wordsFor,
  type Labels,
  type Pressing,
  type ShownShift,
} from "@/components/rota/shown-shift";
import { Badge } from "@/components/ui/badge";
import { DeskRow } from "@/components/ui/desk-row";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import { formatMoney } from "@/shared/locales/format";

/** A shift in the phone's list by day. */
export const ShiftLine = memo(function ShiftLine({
  shift,
  labels,
  onOpen,
  selection,
}: Pressing & { shift: ShownShift; labels: Labels }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = wordsFor(shift, { ...labels, specialties: true }, t);
  const { heading, site, people, marks } = words;
  const tick = selection && {
    label: spokenFor(shift, format.day(shift.siteDate, "UTC"), words, t),
    checked: selection.ids.has(shift.id),
    onPress: () => selection.toggle([shift]),
  };
  return (
    <DeskRow
      testID="rota-shift"
      title={heading}
      description={site}
      aside={formatMoney(shift.payCents)}
      stripe={toneOf(shift)}
      tick={tick}
      onPress={tick?.onPress ?? (onOpen && (() => onOpen(shift)))}
    >
      {people.length > 0 && <Text className="max-w-full pr-1">{people.join(", ")}</Text>}
      {marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
      {shift.status === "draft" && <Badge label={t("rota.draft")} />}
    </DeskRow>
  );
});
