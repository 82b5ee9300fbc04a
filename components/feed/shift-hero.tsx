import Calendar from "lucide-react-native/icons/calendar";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PayDate } from "@/components/feed/pay-date";
import { ShiftBadges } from "@/components/feed/shift-badges";
import { shiftTerms } from "@/components/feed/shift-terms";
import { Fact } from "@/components/ui/fact";
import { Hero, HeroPanel } from "@/components/ui/hero";
import { Note } from "@/components/ui/note";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { OfferedShift } from "@/hooks/feed";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { formatMoney } from "@/shared/locales/format";

export function ShiftHero({ shift }: { shift: OfferedShift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { minutes, hourlyCents, urgent, started } = shiftTerms(shift, useNow());
  const freeSlots = shift.status === "open" || shift.status === "in_progress" ? shift.slots - shift.taken : 0;
  return (
    <>
      <Hero>
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1">
            <Text variant="caps" tone="quiet">
              {t(`feed.card.work.${shift.site.kind}`, { work: t(`common.specialty.${shift.specialty}`) })}
            </Text>
            <ShiftBadges urgent={urgent} started={started} />
          </View>
          <Text variant="heading">{shift.site.name}</Text>
          <Text variant="amount">{formatMoney(shift.payCents)}</Text>
          <Text tone="quiet">{t("feed.detail.payBasis", { minutes, cents: hourlyCents })}</Text>
        </View>
        <HeroPanel>
          <Fact icon={Calendar} tone="ink" text={format.schedule(shift, shift.site.timeZone)} />
          <PayDate date={shift.payDate} tone="ink" />
          {freeSlots > 0 && <Fact icon={Users} tone="ink" text={t("feed.detail.slots", { count: freeSlots })} />}
        </HeroPanel>
      </Hero>
      {started && freeSlots > 0 && !shift.allocationId && <Note tone="waiting" text={t("feed.detail.started")} />}
    </>
  );
}
