import { router } from "expo-router";
import type { TFunction } from "i18next";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { askedOvertime } from "@/components/extras/overtime-question";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { useFormat } from "@/hooks/format";
import { useAllocationsWithQuestions } from "@/hooks/time-requests";
import { waitingRequests } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { siteTime } from "@/shared/rules/schedule";

const shownAtMost = 3;

/** Each question that waits on an allocation, in two or three words. */
export function questionsInBrief(allocation: Allocation, t: TFunction): string[] {
  const overtime = askedOvertime(allocation);
  const times = waitingRequests(allocation).map(({ kind, at }) =>
    t(`attendance.request.${kind}`, { moment: siteTime(at, allocation.shift.site.timeZone) }),
  );
  return overtime ? [...times, t("extras.asked", { amountCents: overtime.amountCents })] : times;
}

/** For the Dashboard: the oldest times and overtime that wait for an answer. It draws nothing when there are none. */
export function WaitingQuestions(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const waiting = useAllocationsWithQuestions();
  if (waiting.length === 0) return null;
  const all = {
    label: t("attendance.request.all", { total: waiting.length }),
    onPress: () => router.navigate("/org/hours"),
  };
  return (
    <Section title={t("attendance.live.presence.asking")} link={waiting.length > shownAtMost ? all : undefined}>
      <LinkRows>
        {waiting.slice(0, shownAtMost).map((allocation) => {
          const { id, professional, shift } = allocation;
          const where = `${shift.site.name}, ${format.day(shift.startsAt, shift.site.timeZone)}`;
          return (
            <LinkRow
              key={id}
              icon={MessageCircleQuestionMark}
              label={professional.name ?? t("common.deletedPerson")}
              description={`${questionsInBrief(allocation, t).join(" · ")}\n${where}`}
              onPress={() => router.push(`/allocations/${id}`)}
            />
          );
        })}
      </LinkRows>
    </Section>
  );
}
