import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WaitingQuestions } from "@/components/attendance/waiting-questions";
import { Absences } from "@/components/cover/absence-card";
import { UnansweredSites } from "@/components/organisations/site-kind-question";
import { SuspensionNote } from "@/components/organisations/suspension-note";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Tiles } from "@/components/ui/tiles";
import { unfilledSoonHours, type Dashboard, type ShiftNeed } from "@/shared/contracts/shifts";

interface Props {
  onShow: (need: ShiftNeed) => void;
}

/** Each count leads to where it is dealt with. */
function Counts({ counts, onShow }: Props & { counts: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const openLive = (): void => router.navigate("/org/live");
  const tiles = [
    { name: "applicantsWaiting", onPress: () => onShow("applicants") },
    { name: "hoursToApprove", onPress: () => router.navigate("/org/hours") },
    { name: "payoutsToPay", onPress: () => router.navigate("/org/payments") },
    { name: "activeAllocations", onPress: openLive },
  ] as const;
  const pressing = tiles.find(({ name }) => name !== "activeAllocations" && counts[name] > 0);
  return (
    <>
      {counts.late > 0 && (
        <Note
          tone="error"
          text={t("shifts.dashboard.late", { count: counts.late })}
          action={{ label: t("shifts.dashboard.seeLate"), onPress: openLive }}
        />
      )}
      {counts.uncovered > 0 && (
        <Note
          tone="error"
          text={t("shifts.dashboard.uncovered", { count: counts.uncovered })}
          action={{ label: t("shifts.dashboard.seeUncovered"), onPress: () => onShow("uncovered") }}
        />
      )}
      {counts.unfilledSoon > 0 && (
        <Note
          tone="waiting"
          text={t("shifts.dashboard.unfilledSoon", { count: counts.unfilledSoon, hours: unfilledSoonHours })}
          action={{ label: t("shifts.dashboard.seeUnfilled"), onPress: () => onShow("unfilled") }}
        />
      )}
      <Tiles
        tiles={tiles.map(({ name, onPress }) => ({
          label: t(`shifts.dashboard.${name}`),
          value: counts[name],
          solid: name === pressing?.name,
          onPress,
        }))}
      />
    </>
  );
}

/** What waits on the manager, the most pressing first. */
export function NeedsNow({ query, onShow }: Props & { query: UseQueryResult<Dashboard> }): ReactElement {
  return (
    <>
      <Absences />
      <SuspensionNote />
      <WaitingQuestions />
      <UnansweredSites />
      <Loaded query={query} skeletons={1}>
        {(counts) => <Counts counts={counts} onShow={onShow} />}
      </Loaded>
    </>
  );
}
