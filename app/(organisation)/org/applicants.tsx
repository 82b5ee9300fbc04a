import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OutcomeSheet } from "@/components/rota/outcome-sheet";
import { WaitingRow } from "@/components/rota/waiting-row";
import { ShiftPage } from "@/components/shifts/shift-page";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { SplitView } from "@/components/ui/split-view";
import { useChosen } from "@/components/ui/use-chosen";
import { useFormat } from "@/hooks/format";
import { useActOnMany, useWaitingApplicants } from "@/hooks/rota";
import type { WaitingApplicant } from "@/shared/contracts/rota";
import { firstForEachSlot } from "@/shared/rules/rota";

export default function WaitingApplicantsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const waiting = useWaitingApplicants();
  const write = useActOnMany();
  const { isWide, chosen, choose } = useChosen(waiting.items);
  // Whole records, since the outcome must still name someone whose shift has left the list.
  const [ticked, setTicked] = useState<WaitingApplicant[]>([]);
  const isTicked = (id: string): boolean => ticked.some((one) => one.id === id);
  const ids = waiting.items.map(({ id }) => id).filter(isTicked);
  const when = ({ shift }: WaitingApplicant): string => format.schedule(shift, shift.site.timeZone);
  const empty = { icon: Users, title: t("rota.waiting.emptyTitle"), text: t("rota.waiting.emptyText") };

  function toggle(applicant: WaitingApplicant): void {
    setTicked(isTicked(applicant.id) ? ticked.filter(({ id }) => id !== applicant.id) : [...ticked, applicant]);
  }

  function describe(id: string): string {
    const applicant = ticked.find((one) => one.id === id);
    return applicant ? `${applicant.name ?? t("common.deletedPerson")} · ${when(applicant)}` : "";
  }

  function closeOutcome(): void {
    setTicked([]);
    write.reset();
  }

  const footer = ids.length > 0 && (
    <>
      {write.error && <Note tone="error" text={write.error.message} />}
      <Button
        label={t("rota.waiting.confirm", { count: ids.length })}
        busy={write.isPending}
        onPress={() => write.mutate({ action: "confirm", ids })}
      />
    </>
  );
  const list = (
    <ListScreen
      back
      recycled
      title={t("rota.waiting.title")}
      subtitle={t("rota.waiting.subtitle")}
      header={
        waiting.items.length > 0 && (
          <Button
            small
            variant="secondary"
            label={t("rota.waiting.suggest")}
            onPress={() => setTicked(firstForEachSlot(waiting.items))}
          />
        )
      }
      footer={footer}
      query={waiting}
      groupOf={when}
      renderItem={(applicant) => (
        <WaitingRow
          applicant={applicant}
          chosen={applicant.id === chosen?.id}
          checked={isTicked(applicant.id)}
          onTick={() => toggle(applicant)}
          onPress={() => (isWide ? choose(applicant.id) : router.push(`/org/shifts/${applicant.shiftId}`))}
        />
      )}
      empty={empty}
    />
  );
  return (
    <>
      <SplitView list={list} detail={chosen && <ShiftPage key={chosen.shiftId} id={chosen.shiftId} />} />
      {write.data && <OutcomeSheet action="confirm" outcome={write.data} describe={describe} onClose={closeOutcome} />}
    </>
  );
}
