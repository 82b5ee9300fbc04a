import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { PixKeyCard } from "@/components/payouts/pix-key-card";
import { PixKeyFields } from "@/components/payouts/pix-key-fields";
import { Button } from "@/components/ui/button";
import { ChipsField } from "@/components/ui/chips-field";
import { Note } from "@/components/ui/note";
import { PendingScreen } from "@/components/ui/pending-screen";
import { Screen } from "@/components/ui/screen";
import { leaveScreen } from "@/components/ui/screen-header";
import { showToast } from "@/components/ui/toast";
import { useContractForm } from "@/hooks/contract-form";
import { useChangePaidAs, usePaidAs } from "@/hooks/payouts";
import { changePaidAs, type PaidAs } from "@/shared/contracts/payouts";
import { formatCnpj } from "@/shared/rules/cnpj";

const companyKeyTypes = ["cnpj", "email", "phone", "random"] as const;

function PaidAsForm({ current }: { current: PaidAs }): ReactElement {
  const { t } = useTranslation();
  const change = useChangePaidAs();
  const ownCompany = current.company && { ...current.company, cnpj: formatCnpj(current.company.cnpj) };
  const form = useContractForm(changePaidAs.body, {
    defaultValues: { company: ownCompany, pixKeyType: current.pixKeyType, pixKey: "", password: "" },
  });
  const [holder, setHolder] = useState<"person" | "company">(ownCompany ? "company" : "person");
  const save = form.submit(async (body) => {
    await change.mutateAsync({ body });
    showToast(t("payouts.key.saved"));
    leaveScreen("/payouts");
  });

  function switchTo(chosen: typeof holder): void {
    setHolder(chosen);
    const company = chosen === "company" ? (ownCompany ?? { legalName: "", cnpj: "" }) : null;
    form.reset({ ...form.getValues(), company, pixKeyType: company ? "cnpj" : "cpf" });
  }

  function offerCnpjAsKey(): void {
    const { company, pixKeyType, pixKey } = form.getValues();
    if (company && pixKeyType === "cnpj" && !pixKey) form.setValue("pixKey", company.cnpj);
  }

  return (
    <Screen
      back
      title={t("payouts.key.title")}
      subtitle={t("payouts.key.subtitle")}
      footer={<Button label={t("payouts.key.save")} busy={change.isPending} onPress={save} />}
    >
      <PixKeyCard readOnly />
      <ChipsField
        label={t("payouts.key.paidAs")}
        options={(["person", "company"] as const).map((value) => ({ value, label: t(`payouts.key.holder.${value}`) }))}
        value={holder}
        onChange={switchTo}
      />
      {holder === "company" && (
        <>
          <FormText form={form} name="company.legalName" label={t("payouts.key.companyName")} maxLength={150} />
          <FormText
            form={form}
            name="company.cnpj"
            onBlur={offerCnpjAsKey}
            label={t("payouts.key.companyCnpj")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      <PixKeyFields form={form} types={holder === "company" ? companyKeyTypes : undefined} />
      <FormText
        form={form}
        name="password"
        label={t("payouts.key.password")}
        hint={t("payouts.key.passwordHint")}
        password
        autoComplete="current-password"
        onSubmitEditing={save}
      />
      <FormError form={form} />
      <Note tone="reassurance" text={t("payouts.key.inFlight")} />
    </Screen>
  );
}

export default function PixKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePaidAs();
  return query.data ? (
    <PaidAsForm current={query.data} />
  ) : (
    <PendingScreen back title={t("payouts.key.title")} query={query} />
  );
}
