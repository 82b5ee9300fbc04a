import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TimeField } from "@/components/ui/time-field";
import { useIsCramped } from "@/components/ui/use-is-cramped";
import { View } from "@/components/ui/view";
import { useOnline } from "@/hooks/connection";
import { useContractForm } from "@/hooks/contract-form";
import { askForTime } from "@/hooks/time-requests";
import { claimedArrival, termsOf, waitingRequest } from "@/lib/allocation-times";
import { serverNow } from "@/lib/server-clock";
import type { Allocation } from "@/shared/contracts/allocations";
import { reasonMaxLength } from "@/shared/contracts/attendance";
import { calendarDate, reportRefusal, requiredText, typed } from "@/shared/contracts/fields";
import { askedTimeRefusal } from "@/shared/rules/attendance";
import { readTime } from "@/shared/rules/calendar";
import type { EventKind } from "@/shared/rules/hours";
import { instantAt, siteDate, siteTime } from "@/shared/rules/schedule";

const typedTime = z.object({ date: calendarDate, at: typed(readTime), reason: requiredText(reasonMaxLength) });

interface Props {
  allocation: Allocation;
  kind: EventKind;
  suggestedAt: Date;
  onSent: () => void;
  onClose: () => void;
}

export function AskManagerSheet({ allocation, kind, suggestedAt, onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const online = useOnline();
  const { id, shift } = allocation;
  const { timeZone } = shift.site;
  // The server's own rule, at once: the request may wait on the phone for hours before the server sees it.
  const askedTime = typedTime.transform(({ date, at: time, reason }, context) => {
    const at = instantAt(date, time, timeZone);
    const asked = { kind, at, arrivalAt: claimedArrival(allocation) };
    const refusal = askedTimeRefusal(termsOf(allocation), asked, serverNow());
    return refusal ? reportRefusal(context, refusal, "at") : { at: at.toISOString(), reason };
  });
  const form = useContractForm(askedTime, {
    defaultValues: {
      date: siteDate(suggestedAt, timeZone),
      at: siteTime(suggestedAt, timeZone),
      reason: waitingRequest(allocation, "check_in")?.reason ?? "",
    },
    draft: `time-request:${id}:${kind}`,
  });
  const send = form.submit((_typed, asked) => askForTime({ allocationId: id, kind, ...asked }).then(onSent));
  const footer = (
    <>
      <FormError form={form} />
      <Button label={t(online ? "attendance.ask.send" : "attendance.ask.sendLater")} onPress={send} />
    </>
  );
  return (
    <Sheet visible title={t(`attendance.ask.title.${kind}`)} onClose={onClose} footer={footer}>
      <Text tone="quiet">{t("attendance.ask.explanation")}</Text>
      <View className={cramped ? "gap-3" : "flex-row gap-3"}>
        <View className={cramped ? undefined : "flex-[3]"}>
          <FormField form={form} name="date">
            {(field) => <DateField {...field} label={t("attendance.ask.date")} />}
          </FormField>
        </View>
        <View className={cramped ? undefined : "flex-[2]"}>
          <FormField form={form} name="at">
            {(field) => <TimeField {...field} label={t("attendance.ask.time")} />}
          </FormField>
        </View>
      </View>
      <FormText form={form} name="reason" label={t("attendance.ask.reason")} multiline maxLength={reasonMaxLength} />
    </Sheet>
  );
}
