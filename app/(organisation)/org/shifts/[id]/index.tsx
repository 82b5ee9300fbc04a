import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicantsPage } from "@/components/applications/applicants-page";
import { DraftPage } from "@/components/shifts/draft-page";
import { PendingScreen } from "@/components/ui/pending-screen";
import { useShift } from "@/hooks/shifts";

export default function OwnShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShift(id);
  const shift = query.data;
  if (!shift) {
    return <PendingScreen back title={t("shifts.page.title")} query={query} />;
  }
  return shift.status === "draft" ? (
    <DraftPage shift={shift} />
  ) : (
    <ApplicantsPage shift={shift} refetch={query.refetch} />
  );
}
