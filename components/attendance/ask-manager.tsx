import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AskManagerSheet } from "@/components/attendance/ask-manager-sheet";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { useDelivery } from "@/hooks/check-in";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { useIsUnsent, withdrawRequest } from "@/hooks/time-requests";
import { askable, termsOf, waitingRequests, type AskedTime } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { checkInOpensAt } from "@/shared/rules/check-in";
import { eventKinds, type EventKind } from "@/shared/rules/hours";

function OwnRequest({ request, timeZone }: { request: AskedTime; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unsent = useIsUnsent(request);
  const [withdrawing, setWithdrawing] = useState(false);
  const title = t(`attendance.request.${request.kind}`, { moment: format.moment(request.at, timeZone) });
  const standing = unsent ? "unsent" : request.escalatedAt ? "withReviewers" : "waiting";

  function withdraw(): void {
    setWithdrawing(false);
    void withdrawRequest(request);
  }

  return (
    <>
      <Note
        tone="waiting"
        title={title}
        text={t(`attendance.ask.${standing}`)}
        action={{ label: t("attendance.ask.withdraw"), onPress: () => setWithdrawing(true) }}
      />
      <ConfirmSheet
        destructive
        visible={withdrawing}
        title={title}
        text={t("attendance.ask.withdrawText")}
        confirmLabel={t("attendance.ask.withdraw")}
        onConfirm={withdraw}
        onClose={() => setWithdrawing(false)}
      />
    </>
  );
}

type Props = {
  allocation: Allocation;
  /** Also offers to correct a time that GPS recorded. */ withCorrections?: boolean;
};

/** The way on when the phone cannot show where the professional is, and the requests already made. */
export function AskManager({ allocation, withCorrections }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow(5000);
  const delivery = useDelivery(allocation.id);
  const [asking, setAsking] = useState<{ kind: EventKind; suggestedAt: Date }>();
  const { startsAt, endsAt } = termsOf(allocation);
  const isOver = now > endsAt;

  function ask(kind: EventKind): void {
    const tried = delivery?.state === "refused" && delivery.deed === kind ? delivery.at : now;
    const inShift = tried >= checkInOpensAt({ startsAt }) && tried <= endsAt;
    const otherwise = isOver ? { check_in: startsAt, check_out: endsAt }[kind] : now;
    setAsking({ kind, suggestedAt: inShift ? tried : otherwise });
  }

  /** An arrival alone pays nothing, so after the shift she is asked for the other end straight away. */
  function goOn(): void {
    const leavingKnown = allocation.checkOutAt || allocation.timeRequests.some(({ kind }) => kind === "check_out");
    if (asking?.kind === "check_in" && isOver && !allocation.checkInAt && !leavingKnown) ask("check_out");
    else setAsking(undefined);
  }

  function offer(kind: EventKind): ReactElement | null {
    const need = askable(allocation, kind, now);
    const onPress = (): void => ask(kind);
    if (need === "missing") {
      const variant = isOver && !allocation.checkInAt ? "primary" : "secondary";
      return <Button key={kind} variant={variant} label={t(`attendance.ask.open.${kind}`)} onPress={onPress} />;
    }
    if (!need || !withCorrections) return null;
    return (
      <Button key={kind} small variant="secondary" label={t(`attendance.ask.correct.${kind}`)} onPress={onPress} />
    );
  }

  return (
    <>
      {waitingRequests(allocation).map((request) => (
        <OwnRequest key={request.kind} request={request} timeZone={allocation.shift.site.timeZone} />
      ))}
      {eventKinds.map(offer)}
      {asking && (
        <AskManagerSheet
          key={asking.kind}
          allocation={allocation}
          {...asking}
          onSent={goOn}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
