import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardHeading } from "@/components/ui/card-heading";
import { PayTag } from "@/components/ui/pay-tag";
import { Text } from "@/components/ui/text";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";
import { hourlyCents } from "@/shared/rules/pay";
import { scheduledMinutes } from "@/shared/rules/schedule";

/** The first row of a professional's shift card: what, where and for how much. */
export function ShiftHeading({ shift }: { shift: ShiftSummary }): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const minutes = scheduledMinutes({ startsAt: new Date(shift.startsAt), endsAt: new Date(shift.endsAt) });
  return (
    <CardHeading
      title={shift.site.name}
      subtitle={t(`feed.card.work.${shift.site.kind}`, { work: t(`common.specialty.${shift.specialty}`) })}
      aside={
        <View className={cramped ? "gap-1" : "items-end gap-1"}>
          <PayTag cents={shift.payCents} />
          <Text variant="detail" tone="quiet">
            {t("feed.card.hourly", { cents: hourlyCents(shift.payCents, minutes) })}
          </Text>
        </View>
      }
    />
  );
}
