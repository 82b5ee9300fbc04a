import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FirstMinuteNote } from "@/components/demo/first-minute-note";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Hero, HeroPanel } from "@/components/ui/hero";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import type { Clocking } from "@/hooks/check-in";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { termsOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";
import { distanceToSiteM } from "@/shared/rules/check-in";
import { hoursFor } from "@/shared/rules/hours";
import { minutesBetween } from "@/shared/rules/pay";

function stopwatch(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

interface Props {
  allocation: Allocation;
  /** The check-in, or else the arrival that she has asked for. */
  checkInAt: Date;
  clocking: Clocking;
}

export function RunningClock({ allocation, checkInAt, clocking }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(1000);
  const [confirming, setConfirming] = useState(false);
  const { site } = allocation.shift;
  const terms = termsOf(allocation);
  const worked = hoursFor(terms, minutesBetween(checkInAt, now));
  const early = now < terms.endsAt;
  const unconfirmed = allocation.checkInAt === null;

  function checkOut(): void {
    setConfirming(false);
    void clocking.tap("check_out");
  }

  return (
    <Hero>
      <Text variant="label" tone="quiet" center>
        {t(early ? "attendance.clock.running" : "attendance.clock.over")}
      </Text>
      <Text variant="clock" center role="timer">
        {stopwatch(now.getTime() - checkInAt.getTime())}
      </Text>
      <ProgressBar value={worked.amountCents / terms.payCents} label={t("attendance.clock.progress")} />
      <HeroPanel>
        <Rows
          rows={[
            {
              label: t(unconfirmed ? "attendance.clock.earnedIfConfirmed" : "attendance.clock.earned"),
              value: formatMoney(worked.amountCents),
            },
            {
              label: t(unconfirmed ? "attendance.clock.asked.check_in" : "attendance.kind.check_in"),
              value: format.time(checkInAt, site.timeZone),
            },
            { label: t("attendance.clock.endsAt"), value: format.time(terms.endsAt, site.timeZone) },
            clocking.fix && {
              label: t("attendance.clock.distance"),
              value: format.distance(distanceToSiteM(site, clocking.fix.point)),
            },
          ]}
        />
      </HeroPanel>
      {worked.minutes === 0 && <FirstMinuteNote />}
      <Button
        variant="white"
        label={t("attendance.checkOut")}
        busy={clocking.isLocating}
        onPress={early ? () => setConfirming(true) : checkOut}
      />
      <ConfirmSheet
        visible={confirming}
        title={t("attendance.early.title")}
        text={t("attendance.early.text", { ...worked, ...terms, time: format.time(terms.endsAt, site.timeZone) })}
        confirmLabel={t("attendance.early.confirm")}
        cancelLabel={t("attendance.early.stay")}
        onConfirm={checkOut}
        onClose={() => setConfirming(false)}
      />
    </Hero>
  );
}
