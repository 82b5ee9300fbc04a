import CalendarX from "lucide-react-native/icons/calendar-x";
import Phone from "lucide-react-native/icons/phone";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { handOff } from "@/components/cover/hand-off";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { ReasonBox } from "@/components/ui/reason-box";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useOnline } from "@/hooks/connection";
import { useReportAbsence, useWithdrawAbsence } from "@/hooks/cover";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import type { Allocation } from "@/shared/contracts/allocations";
import { canGiveNotice } from "@/shared/rules/absence";
import { formatPhone } from "@/shared/rules/phone";
import { scheduleOf } from "@/shared/rules/schedule";

const stockReasons = ["ill", "family", "transport"] as const;

function ReasonsSheet({ allocation, onClose }: { allocation: Allocation; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const report = useReportAbsence();
  const [typing, setTyping] = useState(false);
  const { phone } = allocation.contact;
  const sending = report.isPending ? report.variables?.body.reason : undefined;
  const send = (reason: string): void =>
    report.mutate({ params: { id: allocation.id }, body: { reason } }, { onSuccess: onClose });
  const call = phone && (
    <Button
      variant={online ? "link" : "primary"}
      icon={Phone}
      label={t("cover.cantCome.call", { phone: formatPhone(phone) })}
      onPress={() => handOff(`tel:${phone}`)}
    />
  );

  return (
    <Sheet visible title={t("cover.cantCome.why")} onClose={onClose} footer={call}>
      <Text tone="quiet">{t("cover.cantCome.effect")}</Text>
      {!online && <Note tone="error" text={t("cover.cantCome.offline")} />}
      {online && report.error && <Note tone="error" text={report.error.message} />}
      {typing ? (
        <ReasonBox
          label={t("cover.cantCome.reason")}
          sendLabel={t("cover.cantCome.send")}
          busy={report.isPending}
          onSend={send}
          onCancel={() => setTyping(false)}
        />
      ) : (
        <View className="gap-2">
          {stockReasons
            .map((stock) => t(`cover.cantCome.reasons.${stock}`))
            .map((reason) => (
              <Button
                key={reason}
                variant="secondary"
                label={reason}
                busy={sending === reason}
                disabled={report.isPending && sending !== reason}
                onPress={() => send(reason)}
              />
            ))}
          <Button variant="secondary" label={t("cover.cantCome.other")} onPress={() => setTyping(true)} />
        </View>
      )}
    </Sheet>
  );
}

/** The professional's way to give notice, and to take it back. It draws nothing once she has worked or been released. */
export function CantCome({ allocation }: { allocation: Allocation }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const withdraw = useWithdrawAbsence();
  const [asking, setAsking] = useState(false);
  const { id, status, shift, absence } = allocation;
  if (!canGiveNotice({ status, ...scheduleOf(shift) }, now)) return null;

  if (absence) {
    const takeBack = (): void =>
      withdraw.mutate(
        { params: { id } },
        {
          onSuccess: () => showToast(t("cover.cantCome.takenBack")),
          onError: (error) => showToast(error.message, "error"),
        },
      );
    return (
      <Note
        outcome
        tone="waiting"
        title={t("cover.cantCome.sentTitle")}
        text={t("cover.cantCome.sentText", { moment: format.moment(absence.at, shift.site.timeZone) })}
        action={{ label: t("cover.cantCome.takeBack"), busy: withdraw.isPending, onPress: takeBack }}
      />
    );
  }
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={CalendarX}
        label={t("cover.cantCome.action")}
        onPress={() => setAsking(true)}
      />
      {asking && <ReasonsSheet allocation={allocation} onClose={() => setAsking(false)} />}
    </>
  );
}
