import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { payForTyped } from "@/components/approvals/pay-for-typed";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { Rows } from "@/components/ui/rows";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { useResolveHours } from "@/hooks/cases";
import { useContractForm } from "@/hooks/contract-form";
import { awardedHours, termsOf, timesOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength, reason } from "@/shared/contracts/approvals";
import { typed } from "@/shared/contracts/fields";
import { decidableMinutes } from "@/shared/rules/approval";
import { readDuration } from "@/shared/rules/duration";

const decision = z.object({ minutes: typed(readDuration), reason });

export function AwardForm({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const resolve = useResolveHours();
  const form = useContractForm(decision, {
    defaultValues: { minutes: "", reason: "" },
    draft: `award-${allocation.id}`,
  });
  const times = timesOf(allocation);
  const range = decidableMinutes(termsOf(allocation), times, allocation.awardedMinutes);
  const pay = payForTyped(allocation, useWatch({ control: form.control, name: "minutes" }), range);
  const figures = { recorded: times.recorded, requested: times.requested, awarded: awardedHours(allocation) };

  function hint(): string {
    if (!pay) return t("cases.award.range", { ...range, hours: Math.ceil(range.least / 60) });
    const dueCents = pay.amountCents - (figures.awarded?.amountCents ?? 0);
    return t(dueCents < 0 ? "cases.award.lowers" : "cases.award.outcome", { ...pay, dueCents: Math.abs(dueCents) });
  }
  const submit = form.submit(async (_typed, body) => {
    await resolve.mutateAsync({ params: { allocationId: allocation.id }, body });
    showToast(t("cases.award.sent"), "success");
  });
  return (
    <Section title={t("cases.award.title")}>
      <Rows
        rows={(["recorded", "requested", "awarded"] as const).map(
          (name) =>
            figures[name] && {
              label: t(`cases.award.${name}`),
              value: t("approvals.hoursAndPay", { ...figures[name] }),
            },
        )}
      />
      <FormText form={form} name="minutes" label={t("cases.award.minutes")} hint={hint()} autoCapitalize="none" />
      <FormText form={form} name="reason" label={t("cases.award.reason")} multiline maxLength={maxReasonLength} />
      <FormError form={form} />
      <Button label={t("cases.award.send")} busy={resolve.isPending} onPress={submit} />
    </Section>
  );
}
