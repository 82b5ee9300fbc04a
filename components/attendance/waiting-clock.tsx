import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Hero } from "@/components/ui/hero";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Clocking } from "@/hooks/check-in";
import { useFormat } from "@/hooks/format";
import { termsOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { checkInOpensAt, distanceToSiteM, worstAccuracyM } from "@/shared/rules/check-in";

interface Props {
  allocation: Allocation;
  clocking: Pick<Clocking, "fix" | "problem">;
  now: Date;
  children: ReactNode;
}

function Distance({ allocation, clocking: { fix, problem } }: Pick<Props, "allocation" | "clocking">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { site } = allocation.shift;
  const awayM = fix && distanceToSiteM(site, fix.point);
  const precise = (fix?.accuracyM ?? Infinity) <= worstAccuracyM;
  const inside = precise && awayM !== undefined && awayM <= site.geofenceM;
  const withFix = inside ? "inside" : precise ? "outside" : "imprecise";
  const withoutFix = problem ? "unknown" : "finding";
  return (
    <View className="gap-1">
      <Text variant="clock" center aria-hidden={awayM === undefined}>
        {awayM === undefined ? "–" : format.distance(awayM)}
      </Text>
      <Text center tone={inside ? "good" : "quiet"} variant={inside ? "label" : "body"}>
        {t(`attendance.distance.${fix ? withFix : withoutFix}`, { geofenceM: site.geofenceM })}
      </Text>
    </View>
  );
}

/** Before check-in the big figure is the distance to the site, since a clock of zeros says nothing. */
export function WaitingClock({ allocation, clocking, now, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = allocation.shift.site;
  const terms = termsOf(allocation);
  const opensAt = checkInOpensAt(terms);
  const ended = now > terms.endsAt;

  function stage(): string {
    if (now < opensAt) return t("attendance.clock.opens", { moment: format.moment(opensAt, timeZone) });
    if (now <= terms.startsAt) return t("attendance.clock.ready");
    if (ended) return t("attendance.clock.ended");
    return t("attendance.clock.started", { time: format.time(terms.startsAt, timeZone) });
  }

  return (
    <Hero pale>
      <Text variant={ended ? "lead" : "label"} tone={ended ? "ink" : "quiet"} center>
        {stage()}
      </Text>
      {!ended && <Distance allocation={allocation} clocking={clocking} />}
      {children}
    </Hero>
  );
}
