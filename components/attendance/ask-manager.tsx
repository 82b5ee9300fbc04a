import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AskManagerSheet } from "@/components/attendance/ask-manager-sheet";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { termsOf, type CurrentAllocation } from "@/hooks/attendance";
import type { Delivery } from "@/hooks/check-in";
import { useFormat } from "@/hooks/format";
import type { TimeRequest } from "@/shared/contracts/attendance";
import { awaitsArrival, awaitsLeaving, type EventKind } from "@/shared/rules/attendance";
import { checkInOpensAt } from "@/shared/rules/check-in";

interface Props {
  allocation: CurrentAllocation;
  requests: TimeRequest[];
  delivery?: Delivery;
  now: Date;
}

function kindToAsk({ allocation, requests, now }: Props): EventKind | undefined {
  const isAsked = (kind: EventKind): boolean => requests.some((request) => request.kind === kind);
  if (awaitsArrival(allocation) && !isAsked("check_in")) {
    return now < checkInOpensAt(termsOf(allocation)) ? undefined : "check_in";
  }
  return (awaitsArrival(allocation) || awaitsLeaving(allocation)) && !isAsked("check_out") ? "check_out" : undefined;
}

/** The way on when the phone cannot show where the professional is, and the requests already made. */
export function AskManager(props: Props): ReactElement {
  const { allocation, requests, delivery, now } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState<{ kind: EventKind; suggestedAt: Date }>();
  const { startsAt, endsAt } = termsOf(allocation);
  const kind = kindToAsk(props);

  function suggestion(asked: EventKind): Date {
    const tried = delivery?.state === "refused" && delivery.kind === asked ? delivery.at : now;
    const inShift = tried >= checkInOpensAt({ startsAt }) && tried <= endsAt;
    if (inShift) return tried;
    return now <= endsAt ? now : { check_in: startsAt, check_out: endsAt }[asked];
  }

  return (
    <>
      {requests.map((request) => (
        <Note
          key={request.id}
          tone="waiting"
          title={t(`attendance.request.${request.kind}`, {
            moment: format.moment(request.at, allocation.shift.site.timeZone),
          })}
          text={t(request.escalatedAt ? "attendance.ask.withReviewers" : "attendance.ask.waiting")}
        />
      ))}
      {kind && (
        <Button
          variant={kind === "check_in" && now > endsAt ? "primary" : "secondary"}
          label={t(`attendance.ask.open.${kind}`)}
          onPress={() => setAsking({ kind, suggestedAt: suggestion(kind) })}
        />
      )}
      {asking && <AskManagerSheet allocation={allocation} {...asking} onClose={() => setAsking(undefined)} />}
    </>
  );
}
