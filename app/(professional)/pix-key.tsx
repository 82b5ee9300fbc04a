import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { PixKeyCard } from "@/components/payouts/pix-key-card";
import { PixKeyFields } from "@/components/payouts/pix-key-fields";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { leaveScreen } from "@/components/ui/screen-header";
import { showToast } from "@/components/ui/toast";
import { useMe } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { useChangePixKey } from "@/hooks/payouts";
import { changePixKey } from "@/shared/contracts/payouts";

export default function PixKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const { professional } = useMe();
  const change = useChangePixKey();
  const form = useContractForm(changePixKey.body, {
    defaultValues: { pixKeyType: professional?.pixKeyType ?? "cpf", pixKey: "", password: "" },
  });
  const save = form.submit(async (body) => {
    await change.mutateAsync({ body });
    showToast(t("payouts.key.saved"));
    leaveScreen("/payouts");
  });
  return (
    <Screen
      back
      title={t("payouts.key.title")}
      subtitle={t("payouts.key.subtitle")}
      footer={<Button label={t("payouts.key.save")} busy={change.isPending} onPress={save} />}
    >
      <PixKeyCard readOnly />
      <PixKeyFields form={form} />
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
