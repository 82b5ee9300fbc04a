import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { useFormat } from "@/hooks/format";
import { refusalMessage } from "@/lib/i18n/language";
import type { OfferedShift, TakenOffer } from "@/shared/contracts/offers";

export interface Taken {
  asked: OfferedShift[];
  outcomes: TakenOffer[];
}

/** What came of taking several shifts, with the reason for each that was refused. */
export function TakenSummary({ asked, outcomes, onClose }: Taken & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const countOf = (wanted: TakenOffer["outcome"]): number =>
    outcomes.filter(({ outcome }) => outcome === wanted).length;
  const [confirmed, applied] = [countOf("confirmed"), countOf("applied")];

  function seeMyShifts(): void {
    onClose();
    router.dismissTo("/my-shifts");
  }

  return (
    <Sheet
      visible
      title={t("cover.offers.result")}
      onClose={onClose}
      footer={<Button label={t("cover.offers.seeMyShifts")} onPress={seeMyShifts} />}
    >
      {confirmed > 0 && <Note outcome tone="good" text={t("cover.offers.confirmed", { count: confirmed })} />}
      {applied > 0 && <Note outcome tone="waiting" text={t("cover.offers.applied", { count: applied })} />}
      {asked.map((shift) => {
        const refusal = outcomes.find(({ shiftId }) => shiftId === shift.id)?.refusal;
        const title = format.schedule(shift, shift.site.timeZone);
        return refusal && <Note key={shift.id} title={title} text={refusalMessage(refusal)} />;
      })}
    </Sheet>
  );
}
