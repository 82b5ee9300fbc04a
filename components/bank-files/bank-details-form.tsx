import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { UnsupportedBank } from "@/components/bank-files/unsupported-bank";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { codeKeyboard } from "@/components/forms/keyboards";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Select } from "@/components/ui/select";
import { showToast } from "@/components/ui/toast";
import { useSaveBankDetails } from "@/hooks/bank-files";
import { useContractForm, type ContractForm } from "@/hooks/contract-form";
import { saveBankDetails, type Bank, type BankDetails } from "@/shared/contracts/bank-files";

const typedDetails = saveBankDetails.body.extend({
  nextFileNumber: z
    .string()
    .trim()
    .regex(/^\d*$/)
    .transform((digits) => (digits ? Number(digits) : undefined))
    .pipe(saveBankDetails.body.shape.nextFileNumber),
});

const anotherBank = "other";

type Form = ContractForm<z.input<typeof typedDetails>>;

/** Only what this bank needs. A check digit can be a letter, and needs a hyphen, so a number pad will not do. */
function AccountFields({ form, bank: { name, service, branch, agreement } }: { form: Form; bank: Bank }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {branch && (
        <FormText
          form={form}
          name="branch"
          label={t("bank.details.branch", branch)}
          hint={t(branch.needsDigit ? "bank.details.branchWithDigit" : "bank.details.branchHint")}
          {...codeKeyboard}
        />
      )}
      <FormText
        form={form}
        name="account"
        label={t("bank.details.account")}
        hint={t("bank.details.accountHint")}
        {...codeKeyboard}
      />
      {agreement && (
        <FormText
          form={form}
          name="agreement"
          label={t("bank.details.agreement", agreement)}
          hint={t("bank.details.agreementHint", { name, service })}
          {...codeKeyboard}
        />
      )}
    </>
  );
}

export function BankDetailsForm({ details, banks }: { details: BankDetails | null; banks: Bank[] }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveBankDetails();
  const { branch = "", account = "", agreement = "" } = details ?? {};
  const bankCode = details?.problem === "unsupported" ? anotherBank : (details?.bankCode ?? "");
  const form = useContractForm(typedDetails, {
    defaultValues: { bankCode, branch, account, agreement, nextFileNumber: "" },
    draft: "bank-details",
  });
  const chosenCode = useWatch({ control: form.control, name: "bankCode" });
  const bank = banks.find(({ code }) => Number(code) === Number(chosenCode));
  const options = [
    ...banks.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
    { value: anotherBank, label: t("bank.details.anotherBank") },
  ];
  const submit = form.submit(async (_, body) => {
    await save.mutateAsync({ body });
    showToast(t("bank.details.saved"), "success");
    if (router.canGoBack()) router.back();
    else router.replace("/org/bank-files");
  });
  const footer = bank && (
    <>
      <FormError form={form} />
      <Button label={t("bank.details.save")} busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen back title={t("bank.details.title")} subtitle={t("bank.details.subtitle")} footer={footer}>
      <FormField form={form} name="bankCode">
        {(field) => (
          <Select
            {...field}
            value={bank?.code ?? (chosenCode && anotherBank)}
            label={t("bank.details.bank")}
            placeholder={t("bank.details.chooseBank")}
            options={options}
          />
        )}
      </FormField>
      {bank ? (
        <>
          <AccountFields form={form} bank={bank} />
          <FormText
            form={form}
            name="nextFileNumber"
            label={t("bank.details.nextFileNumber")}
            hint={t("bank.details.nextFileNumberHint", { number: details?.nextFileNumber ?? 1 })}
            inputMode="numeric"
          />
          <Note text={t("bank.details.firstFile", bank)} />
        </>
      ) : (
        chosenCode !== "" && <UnsupportedBank />
      )}
    </Screen>
  );
}
