import { useContext, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicantsPage } from "@/components/applications/applicants-page";
import { DraftPage } from "@/components/shifts/draft-page";
import { PendingScreen } from "@/components/ui/pending-screen";
import { InDetailPane } from "@/components/ui/split-view";
import { useShift } from "@/hooks/shifts";

/** A shift as its managers see it, on a screen of its own or beside the Dashboard's list. */
export function ShiftPage({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const back = !useContext(InDetailPane);
  const query = useShift(id);
  const shift = query.data;
  if (!shift) return <PendingScreen back={back} title={t("shifts.page.title")} query={query} />;
  return shift.status === "draft" ? (
    <DraftPage shift={shift} back={back} />
  ) : (
    <ApplicantsPage shift={shift} refetch={query.refetch} />
  );
}
