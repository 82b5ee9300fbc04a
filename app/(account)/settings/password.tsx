import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormText } from "@/components/forms/form-text";
import { SettingsForm } from "@/components/settings/settings-form";
import { useChangePassword } from "@/hooks/account-settings";
import { useContractForm } from "@/hooks/contract-form";
import { changePassword } from "@/shared/contracts/accounts";

export default function Password(): ReactElement {
  const { t } = useTranslation();
  const change = useChangePassword();
  const form = useContractForm(changePassword.body, { defaultValues: { password: "", newPassword: "" } });
  return (
    <SettingsForm
      title={t("accounts.password.title")}
      subtitle={t("accounts.password.subtitle")}
      form={form}
      save={(body) => change.mutateAsync({ body })}
    >
      <FormText
        form={form}
        name="password"
        label={t("accounts.password.current")}
        password
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormText
        form={form}
        name="newPassword"
        label={t("accounts.password.new")}
        hint={t("accounts.password.hint")}
        password
        autoComplete="new-password"
      />
    </SettingsForm>
  );
}
