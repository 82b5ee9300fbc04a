import CalendarOff from "lucide-react-native/icons/calendar-off";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BusyHoursSheet } from "@/components/teams/busy-hours-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { showToast } from "@/components/ui/toast";
import { useBusyHours, useRemoveBusyHours } from "@/hooks/busy-hours";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import type { BusyEntry } from "@/shared/contracts/busy-hours";
import { nextBusy, weekdayOf } from "@/shared/rules/busy-hours";
import { scheduleOf, siteDate } from "@/shared/rules/schedule";

function EntryCard({ entry, now }: { entry: BusyEntry; now: Date }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useRemoveBusyHours();
  const { id, repeat, startsAt, timeZone } = entry;
  const titles = {
    once: format.date(siteDate(startsAt, timeZone)),
    weekly: t(`busy.every.${weekdayOf(siteDate(startsAt, timeZone))}`),
    "12x36": t("busy.everyOtherDay"),
  };
  const next = nextBusy({ repeat, ...scheduleOf(entry) }, now);
  const lines = [
    format.hours(entry, timeZone),
    repeat !== "once" && t("busy.next", { day: format.day(next.startsAt, timeZone) }),
  ];
  const removeButton = (
    <IconButton
      icon={Trash}
      label={t("busy.remove", { entry: titles[repeat] })}
      disabled={remove.isPending}
      onPress={() => remove.mutate({ params: { id } }, { onError: (error) => showToast(error.message, "error") })}
    />
  );
  return (
    <Card>
      <CardHeading title={titles[repeat]} subtitle={lines.filter(Boolean).join("\n")} aside={removeButton} />
    </Card>
  );
}

export default function BusyHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <ListScreen<BusyEntry>
        back
        title={t("busy.title")}
        subtitle={t("busy.subtitle")}
        query={useBusyHours()}
        renderItem={(entry) => <EntryCard entry={entry} now={now} />}
        empty={{ icon: CalendarOff, title: t("busy.emptyTitle"), text: t("busy.emptyText") }}
        footer={<Button icon={Plus} label={t("busy.add")} onPress={() => setAdding(true)} />}
      />
      {adding && <BusyHoursSheet onClose={() => setAdding(false)} />}
    </>
  );
}
