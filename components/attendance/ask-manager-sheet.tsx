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
import { dismissRefusals } from "@/hooks/check-in";
import { useOnline } from "@/hooks/connection";
import { useContractForm } from "@/hooks/contract-form";
import { useAskForTime } from "@/hooks/time-requests";
import type { Allocation } from "@/shared/contracts/allocations";
import { askForTime, reasonMaxLength } from "@/shared/contracts/attendance";
import { calendarDate, typed } from "@/shared/contracts/fields";
import type { EventKind } from "@/shared/rules/attendance";
import { readTime } from "@/shared/rules/calendar";
import { instantAt, siteDate, siteTime } from "@/shared/rules/schedule";

// The time of day is named `at`, so that the server's refusal of the instant lands beside it.
const askedTime = z.object({ date: calendarDate, at: typed(readTime), reason: askForTime.body.shape.reason });

interface Props {
  allocation: Allocation;
  kind: EventKind;
  suggestedAt: Date;
  onClose: () => void;
}

export function AskManagerSheet({ allocation, kind, suggestedAt, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const online = useOnline();
  const ask = useAskForTime();
  const { id, shift } = allocation;
  const { timeZone } = shift.site;
  const form = useContractForm(askedTime, {
    defaultValues: { date: siteDate(suggestedAt, timeZone), at: siteTime(suggestedAt, timeZone), reason: "" },
    draft: `time-request:${id}:${kind}`,
  });
  const send = form.submit(async (_typed, { date, at, reason }) => {
    await ask.mutateAsync({ params: { id }, body: { kind, reason, at: instantAt(date, at, timeZone).toISOString() } });
    await dismissRefusals(id);
    onClose();
  });
  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={t("attendance.ask.send")}
        busy={ask.isPending}
        disabled={!online}
        disabledReason={online ? undefined : t("attendance.ask.offline")}
        onPress={send}
      />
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
