import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { codeKeyboard } from "@/components/forms/keyboards";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useSaveBankDetails } from "@/hooks/bank-files";
import { useContractForm } from "@/hooks/contract-form";
import { saveBankDetails, type BankDetails } from "@/shared/contracts/bank-files";

const typedDetails = saveBankDetails.body.extend({
  nextFileNumber: z
    .string()
    .trim()
    .regex(/^\d*$/)
    .transform((digits) => (digits ? Number(digits) : undefined))
    .pipe(saveBankDetails.body.shape.nextFileNumber),
});

export function BankDetailsForm({ details }: { details: BankDetails | null }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveBankDetails();
  const { bankCode = "", branch = "", account = "", agreement = "" } = details ?? {};
  const form = useContractForm(typedDetails, {
    defaultValues: { bankCode, branch, account, agreement, nextFileNumber: "" },
    draft: "bank-details",
  });
  const submit = form.submit(async (_, body) => {
    await save.mutateAsync({ body });
    showToast(t("bank.details.saved"), "success");
    router.dismissTo("/org/bank-files");
  });
  const footer = (
    <>
      <FormError form={form} />
      <Button label={t("bank.details.save")} busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen back title={t("bank.details.title")} subtitle={t("bank.details.subtitle")} footer={footer}>
      <FormText
        form={form}
        name="bankCode"
        label={t("bank.details.bankCode")}
        hint={t("bank.details.bankCodeHint")}
        inputMode="numeric"
      />
      {/* A check digit can be a letter, and needs a hyphen, so a number pad will not do. */}
      {(["branch", "account", "agreement"] as const).map((name) => (
        <FormText
          key={name}
          form={form}
          name={name}
          label={t(`bank.details.${name}`)}
          hint={t(`bank.details.${name}Hint`)}
          {...codeKeyboard}
        />
      ))}
      <FormText
        form={form}
        name="nextFileNumber"
        label={t("bank.details.nextFileNumber")}
        hint={t("bank.details.nextFileNumberHint", { number: details?.nextFileNumber ?? 1 })}
        inputMode="numeric"
      />
      <Note text={t("bank.details.firstFile")} />
    </Screen>
  );
}
