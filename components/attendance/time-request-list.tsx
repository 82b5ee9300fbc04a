import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { DecisionPair } from "@/components/ui/decision-pair";
import { LoadFailure } from "@/components/ui/load-failure";
import { Note } from "@/components/ui/note";
import { ReasonBox } from "@/components/ui/reason-box";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useFormat } from "@/hooks/format";
import { useConfirmTime, useDeclineTime, useTimeRequests } from "@/hooks/time-requests";
import { reasonMaxLength, type TimeRequest } from "@/shared/contracts/attendance";
import { awaitsArrival } from "@/shared/rules/attendance";

function TimeRequestCard({ request }: { request: TimeRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirmTime();
  const decline = useDeclineTime();
  const [declining, setDeclining] = useState(false);
  const { id, kind, at, reason, allocation } = request;
  const { shift, professional } = allocation;
  const { timeZone } = shift.site;
  const params = { id };

  function decision(): ReactElement {
    if (kind === "check_out" && awaitsArrival(allocation)) return <Note text={t("refusals.arrival_first")} />;
    if (declining) {
      return (
        <ReasonBox
          label={t("attendance.request.declineReason")}
          sendLabel={t("attendance.request.decline")}
          maxLength={reasonMaxLength}
          busy={decline.isPending}
          error={decline.error?.message}
          onCancel={() => setDeclining(false)}
          onSend={(why) => decline.mutate({ params, body: { reason: why } })}
        />
      );
    }
    const onSuccess = (): void => showToast(t("attendance.request.confirmed"), "success");
    return (
      <DecisionPair
        objection={{ label: t("attendance.request.decline"), onPress: () => setDeclining(true) }}
        approval={{
          label: t("attendance.request.confirm"),
          busy: confirm.isPending,
          onPress: () => confirm.mutate({ params }, { onSuccess }),
        }}
      />
    );
  }

  return (
    <Card>
      <CardHeading
        title={professional.name ?? t("common.deletedPerson")}
        subtitle={`${shift.site.name} · ${format.schedule(shift, timeZone)}`}
      />
      <Text variant="strong">{t(`attendance.request.${kind}`, { moment: format.moment(at, timeZone) })}</Text>
      {kind === "check_in" && allocation.checkInAt && (
        <Text tone="quiet">
          {t("attendance.request.laterCheckIn", { time: format.time(allocation.checkInAt, timeZone) })}
        </Text>
      )}
      {reason && <Text tone="quiet">“{reason}”</Text>}
      {request.escalatedAt && <Note tone="waiting" text={t("attendance.ask.withReviewers")} />}
      {confirm.error && <Note tone="error" text={confirm.error.message} />}
      {decision()}
    </Card>
  );
}

/** The times that a manager is asked to confirm. It draws nothing when there are none. */
export function TimeRequestList(): ReactElement | null {
  const { t } = useTranslation();
  const requests = useTimeRequests();
  if (requests.items.length === 0) return null;
  return (
    <Section title={t("attendance.request.title")} subtitle={t("attendance.request.subtitle")}>
      {requests.error && <LoadFailure query={requests} stale />}
      {requests.items.map((request) => (
        <TimeRequestCard key={request.id} request={request} />
      ))}
      {requests.hasNextPage && (
        <Button
          label={t("ui.loadMore")}
          variant="secondary"
          small
          busy={requests.isFetchingNextPage}
          onPress={requests.loadMore}
        />
      )}
    </Section>
  );
}
