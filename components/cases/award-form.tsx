import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { payForTyped } from "@/components/approvals/pay-for-typed";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { useResolveHours } from "@/hooks/cases";
import { useContractForm } from "@/hooks/contract-form";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength, reason } from "@/shared/contracts/approvals";
import { typed } from "@/shared/contracts/fields";
import { readDuration } from "@/shared/rules/duration";
import { scheduledMinutes, scheduleOf } from "@/shared/rules/schedule";

const decision = z.object({ minutes: typed(readDuration), reason });

export function AwardForm({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const resolve = useResolveHours();
  const form = useContractForm(decision, {
    defaultValues: { minutes: "", reason: "" },
    draft: `award-${allocation.id}`,
  });
  const pay = payForTyped(allocation, useWatch({ control: form.control, name: "minutes" }));
  const range = { least: allocation.awardedMinutes ?? 0, most: scheduledMinutes(scheduleOf(allocation.shift)) };
  const hint =
    pay && pay.minutes >= range.least
      ? t("cases.award.outcome", { ...pay, dueCents: pay.amountCents - allocation.awardedCents })
      : t("cases.award.range", { ...range, hours: Math.ceil(range.least / 60) });
  const submit = form.submit(async (_typed, body) => {
    await resolve.mutateAsync({ params: { allocationId: allocation.id }, body });
    showToast(t("cases.award.sent"), "success");
  });
  return (
    <Section title={t("cases.award.title")}>
      <FormText form={form} name="minutes" label={t("cases.award.minutes")} hint={hint} autoCapitalize="none" />
      <FormText form={form} name="reason" label={t("cases.award.reason")} multiline maxLength={maxReasonLength} />
      <FormError form={form} />
      <Button label={t("cases.award.send")} busy={resolve.isPending} onPress={submit} />
    </Section>
  );
}
