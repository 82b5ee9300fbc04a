import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftBadges, SlotsFact } from "@/components/shifts/shift-facts";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import { PayTag } from "@/components/ui/pay-tag";
import { statusTone } from "@/components/ui/status-tone";
import { useFormat } from "@/hooks/format";
import type { Shift } from "@/shared/contracts/shifts";

/** A shift as its own managers see it in a list. */
export function OwnShiftCard({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card stripe={statusTone(shift.status)} onPress={() => router.push(`/org/shifts/${shift.id}`)}>
      <CardHeading
        title={t(`common.specialty.${shift.specialty}`)}
        subtitle={shift.site.name}
        aside={<PayTag cents={shift.payCents} />}
      />
      <Fact icon={Clock} tone="ink" text={format.schedule(shift, shift.site.timeZone)} />
      <SlotsFact shift={shift} />
      <ShiftBadges shift={shift} />
    </Card>
  );
}
