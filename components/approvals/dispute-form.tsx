import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { payForTyped } from "@/components/approvals/pay-for-typed";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { Pair } from "@/components/ui/pair";
import { showToast } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useDisputeHours } from "@/hooks/approvals";
import { useContractForm } from "@/hooks/contract-form";
import type { Allocation } from "@/shared/contracts/allocations";
import { maxReasonLength, reason } from "@/shared/contracts/approvals";
import { typed } from "@/shared/contracts/fields";
import { readDuration } from "@/shared/rules/duration";

const dispute = z.object({
  reason,
  agreedMinutes: z
    .string()
    .transform((text) => text.trim() || "0")
    .pipe(typed(readDuration)),
});

export function DisputeForm({ allocation, onCancel }: { allocation: Allocation; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const send = useDisputeHours();
  const form = useContractForm(dispute, {
    defaultValues: { reason: "", agreedMinutes: "" },
    draft: `dispute-${allocation.id}`,
  });
  const typedMinutes = useWatch({ control: form.control, name: "agreedMinutes" });
  const agreed = payForTyped(allocation, typedMinutes, { least: 0, most: allocation.minutesWorked ?? 0 });
  const submit = form.submit(async (_typed, body) => {
    await send.mutateAsync({ params: { id: allocation.id }, body });
    showToast(t("approvals.dispute.sent"), "success");
  });
  return (
    <View className="gap-3">
      <FormText
        form={form}
        name="reason"
        label={t("approvals.dispute.reason")}
        multiline
        autoFocus
        maxLength={maxReasonLength}
      />
      <FormText
        form={form}
        name="agreedMinutes"
        label={t("approvals.dispute.agreed")}
        hint={agreed ? t("approvals.dispute.paidAtOnce", { ...agreed }) : t("approvals.dispute.agreedHint")}
        autoCapitalize="none"
      />
      <FormError form={form} />
      <Pair>
        <Button label={t("ui.cancel")} variant="secondary" small className="grow" onPress={onCancel} />
        <Button label={t("approvals.dispute.send")} small className="grow" busy={send.isPending} onPress={submit} />
      </Pair>
    </View>
  );
}
