import { router } from "expo-router";
import type { TFunction } from "i18next";
import Clock from "lucide-react-native/icons/clock";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftBadges } from "@/components/shifts/shift-facts";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { DeskRow } from "@/components/ui/desk-row";
import { Fact } from "@/components/ui/fact";
import { PayTag } from "@/components/ui/pay-tag";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/format";
import type { Shift } from "@/shared/contracts/shifts";
import { formatMoney } from "@/shared/locales/format";

/** How many slots are filled, and by whom. */
function slotsWords({ taken, slots, confirmedNames = [] }: Shift, t: TFunction): string {
  return [t("shifts.slotsTaken", { taken, count: slots }), confirmedNames.join(", ")].filter(Boolean).join(": ");
}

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
      <Fact icon={Users} text={slotsWords(shift, t)} />
      <ShiftBadges shift={shift} />
    </Card>
  );
}

/** The same on a desk. */
export function OwnShiftRow({ shift, ...row }: { shift: Shift; chosen: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <DeskRow
      {...row}
      testID="own-shift"
      title={format.schedule(shift, shift.site.timeZone)}
      description={`${t(`common.specialty.${shift.specialty}`)} · ${shift.site.name} · ${formatMoney(shift.payCents)}`}
      stripe={statusTone(shift.status)}
    >
      <ShiftBadges shift={shift} />
      <Text variant="detail" className="max-w-full">
        {slotsWords(shift, t)}
      </Text>
    </DeskRow>
  );
}
