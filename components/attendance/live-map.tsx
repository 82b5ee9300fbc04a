import { millisecondsInDay } from "date-fns/constants";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LiveCard } from "@/components/attendance/live-card";
import { MapView } from "@/components/map/map-view";
import { presenceOf } from "@/hooks/live-allocations";
import type { Allocation } from "@/shared/contracts/allocations";

const looks = {
  absent: { tone: "urgent", icon: UserX },
  asking: { tone: "underway", icon: Hourglass },
  late: { tone: "urgent", icon: TriangleAlert },
  working: { tone: "underway", icon: Check },
  expected: { tone: "brand", icon: Clock },
} as const;

type Props = {
  allocations: Allocation[];
  now: Date;
  /** On a desk, in place of a card under the map. */ onChoose?: (id: string) => void;
};

/** A pin stands where its professional checked in, or else on the site. Nobody's position is followed. */
export function LiveMap({ allocations: listed, now, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  // The rest of a month's rota would bury today's people.
  const allocations = listed.filter(({ shift }) => Date.parse(shift.startsAt) - now.getTime() <= millisecondsInDay);
  const selected = allocations.find(({ id }) => id === selectedId);
  const [first] = allocations;
  if (!first) return null;
  const pins = allocations.map((allocation) => {
    const presence = presenceOf(allocation, now);
    const name = allocation.professional.name ?? t("common.deletedPerson");
    return {
      id: allocation.id,
      point: allocation.checkInPoint ?? allocation.shift.site.point,
      label: `${name}: ${t(`attendance.live.presence.${presence}`)}`,
      tag: name.split(" ")[0],
      ...looks[presence],
    };
  });
  const { site } = first.shift;
  const oneSite = allocations.every(({ shift }) => shift.site.id === site.id);
  return (
    <>
      <MapView
        label={t("attendance.live.map")}
        size="compact"
        center={site.point}
        ring={oneSite ? { radiusM: site.geofenceM } : undefined}
        pins={pins}
        selectedId={selected?.id}
        onPinPress={onChoose ?? setSelectedId}
      />
      {selected && <LiveCard allocation={selected} now={now} />}
    </>
  );
}
