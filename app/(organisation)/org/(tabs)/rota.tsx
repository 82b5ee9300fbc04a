import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BatchSheet, type Batch } from "@/components/rota/batch-sheet";
import { NextSteps, QuickSelections } from "@/components/rota/next-steps";
import { openImport, RotaHeader } from "@/components/rota/rota-header";
import { RotaList } from "@/components/rota/rota-list";
import { SelectionBar } from "@/components/rota/selection-bar";
import type { ShownShift } from "@/components/rota/shown-shift";
import { useRotaView } from "@/components/rota/use-rota-view";
import { useRota } from "@/hooks/rota";
import { weeksIn } from "@/shared/rules/rota";

const idsOf = (shifts: readonly ShownShift[]): string[] => shifts.map(({ id }) => id);

export default function RotaScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ span, date, siteId, specialty }] = useRotaView();
  const rota = useRota(span, date);
  // Undefined while a tap opens a shift.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const [batch, setBatch] = useState<Batch>();
  const { shifts: all, sites = [] } = rota.data ?? {};
  const shifts = useMemo(
    () =>
      all?.filter(
        (shift) => shift.siteId === (siteId ?? shift.siteId) && shift.specialty === (specialty ?? shift.specialty),
      ) ?? [],
    [all, siteId, specialty],
  );

  function toggle(some: readonly ShownShift[]): void {
    const next = new Set(selectedIds);
    const wereAllIn = some.every(({ id }) => next.has(id));
    for (const id of idsOf(some)) next[wereAllIn ? "delete" : "add"](id);
    setSelectedIds(next);
  }

  function closeBatch(acted: boolean): void {
    setBatch(undefined);
    if (acted) setSelectedIds(undefined);
  }

  const selection = selectedIds && shifts.length > 0 ? { ids: selectedIds, toggle } : undefined;
  const header = (
    <RotaHeader
      sites={sites}
      shifts={shifts}
      selecting={Boolean(selection)}
      onSelect={() => setSelectedIds(selection ? undefined : new Set())}
    >
      {selection ? (
        <QuickSelections shifts={shifts} onSelect={(some) => setSelectedIds(new Set(idsOf(some)))} />
      ) : (
        <NextSteps shifts={shifts} onAct={setBatch} />
      )}
    </RotaHeader>
  );
  return (
    <>
      <RotaList
        query={rota}
        shifts={shifts}
        sites={sites}
        weeks={weeksIn(span, date)}
        header={header}
        footer={
          selection && <SelectionBar selected={shifts.filter(({ id }) => selection.ids.has(id))} onAct={setBatch} />
        }
        selection={selection}
        onOpen={({ id }) => router.push(`/org/shifts/${id}`)}
        empty={{
          icon: CalendarDays,
          title: t("rota.emptyTitle"),
          text: t(all?.length ? "rota.noMatchText" : "rota.emptyText"),
          action: { label: t("rota.import.title"), onPress: openImport },
        }}
      />
      {batch && <BatchSheet batch={batch} onClose={closeBatch} />}
    </>
  );
}
