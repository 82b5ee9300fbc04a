import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormText } from "@/components/forms/form-text";
import { SettingsForm } from "@/components/settings/settings-form";
import { TextField } from "@/components/ui/text-field";
import { useMe } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { useRenameOrganisation } from "@/hooks/organisations";
import { renameOrganisation } from "@/shared/contracts/organisations";
import { formatCnpj } from "@/shared/rules/cnpj";

export default function OrganisationName(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const rename = useRenameOrganisation();
  const form = useContractForm(renameOrganisation.body, { defaultValues: { legalName: organisation?.legalName } });
  if (!organisation) return <Redirect href="/" />;
  return (
    <SettingsForm
      title={t("settings.organisation.title")}
      form={form}
      save={(body) => rename.mutateAsync({ params: { id: organisation.id }, body })}
    >
      <FormText form={form} name="legalName" label={t("organisations.legalName")} autoCapitalize="words" />
      <TextField
        label={t("organisations.cnpj")}
        hint={t("organisations.onboarding.cnpjFixed")}
        value={formatCnpj(organisation.cnpj)}
        editable={false}
      />
    </SettingsForm>
  );
}
