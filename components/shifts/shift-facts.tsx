import Banknote from "lucide-react-native/icons/banknote";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Fact } from "@/components/ui/fact";
import { StatusBadge } from "@/components/ui/status-badge";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import type { Shift } from "@/shared/contracts/shifts";
import { hourlyCents } from "@/shared/rules/pay";
import { isUrgent, scheduledMinutes, scheduleOf } from "@/shared/rules/schedule";
import { isHiring } from "@/shared/rules/vacancy";

export function ShiftBadges({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const timed = { ...shift, ...scheduleOf(shift) };
  const hiring = isHiring(timed, now);
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      {shift.status === "completed" && shift.taken === 0 ? (
        <Badge label={t("shifts.unfilled")} />
      ) : (
        <StatusBadge status={shift.status} />
      )}
      {hiring && isUrgent(timed, now) && <Badge tone="urgent" label={t("shifts.urgent")} />}
      {hiring && shift.applicantsWaiting ? (
        <Badge tone="waiting" label={t("shifts.waiting", { count: shift.applicantsWaiting })} />
      ) : null}
    </View>
  );
}

export function ShiftFacts({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { payCents, site } = shift;
  const minutes = scheduledMinutes(scheduleOf(shift));
  return (
    <>
      <Fact icon={Clock} tone="ink" text={format.schedule(shift, site.timeZone)} />
      <Fact icon={MapPin} text={`${site.name} · ${site.town}, ${site.uf}`} />
      <Fact
        icon={Banknote}
        text={t("shifts.payLine", { payCents, minutes, hourlyCents: hourlyCents(payCents, minutes) })}
      />
      <Fact icon={Users} text={t("shifts.slotsTaken", { taken: shift.taken, count: shift.slots })} />
    </>
  );
}
