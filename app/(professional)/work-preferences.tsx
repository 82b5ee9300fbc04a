import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ExperienceField, HomeField, RadiusField, SpecialtiesField } from "@/components/accounts/work-fields";
import { FormField } from "@/components/forms/form-field";
import { SettingsForm } from "@/components/settings/settings-form";
import { SwitchRow } from "@/components/ui/switch-row";
import { useMe } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { useUpdateProfile } from "@/hooks/professional-profile";
import { profileFields } from "@/shared/contracts/professional-profile";

const workFields = profileFields.omit({ cpf: true }).required({ findable: true });

export default function WorkPreferences(): ReactElement {
  const { t } = useTranslation();
  const { specialties, radiusKm, homePoint, findable, experience } = useMe().professional ?? {};
  const update = useUpdateProfile();
  const form = useContractForm(workFields, {
    defaultValues: { specialties, radiusKm, homePoint, findable, experience: experience ?? "" },
  });
  return (
    <SettingsForm
      title={t("settings.work.title")}
      subtitle={t("settings.work.subtitle")}
      form={form}
      save={(body) => update.mutateAsync({ body })}
    >
      <FormField form={form} name="specialties">
        {(field) => <SpecialtiesField {...field} />}
      </FormField>
      <FormField form={form} name="experience">
        {(field) => <ExperienceField {...field} />}
      </FormField>
      <FormField form={form} name="radiusKm">
        {(field) => <RadiusField {...field} />}
      </FormField>
      <FormField form={form} name="homePoint">
        {(field) => <HomeField {...field} />}
      </FormField>
      <FormField form={form} name="findable">
        {(field) => <SwitchRow {...field} label={t("settings.work.findable")} hint={t("settings.work.findableHint")} />}
      </FormField>
    </SettingsForm>
  );
}
