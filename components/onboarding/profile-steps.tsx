import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ExperienceField, HomeField, RadiusField, SpecialtiesField } from "@/components/accounts/work-fields";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { phoneKeyboard } from "@/components/forms/keyboards";
import { PixKeyFields } from "@/components/payouts/pix-key-fields";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import type { ProfileForm } from "@/hooks/professional-onboarding";

type Props = { form: ProfileForm };

export function YouStep({ form }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t("onboarding.name")}
        hint={t("onboarding.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText form={form} name="phone" label={t("onboarding.phone")} {...phoneKeyboard} />
      <Note tone="reassurance" title={t("onboarding.cpfTitle")} text={t("onboarding.cpfText")} />
      <FormText form={form} name="cpf" label={t("onboarding.cpf")} inputMode="numeric" placeholder="000.000.000-00" />
    </>
  );
}

export function SpecialtiesStep({ form }: Props): ReactElement {
  return (
    <>
      <FormField form={form} name="specialties">
        {(field) => <SpecialtiesField {...field} />}
      </FormField>
      <FormField form={form} name="experience">
        {(field) => <ExperienceField {...field} />}
      </FormField>
    </>
  );
}

export function PixStep({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { professional } = useMe();
  const [type, key] = useWatch({ control: form.control, name: ["pixKeyType", "pixKey"] });
  // Once it is saved, a key changes only with the password.
  if (professional) return <Note tone="good" title={key} text={t("onboarding.pixSaved")} />;
  const own = type === "cpf" || type === "phone" ? type : undefined;
  return (
    <>
      <Note tone="reassurance" title={t("onboarding.pixTitle")} text={t("onboarding.pixText")} />
      <PixKeyFields form={form} />
      {own && key !== form.getValues(own) && (
        <Button
          small
          variant="secondary"
          label={t(`onboarding.useOwn.${own}`)}
          onPress={() => form.setValue("pixKey", form.getValues(own))}
        />
      )}
    </>
  );
}

export function AreaStep({ form }: Props): ReactElement {
  return (
    <>
      <FormField form={form} name="radiusKm">
        {(field) => <RadiusField {...field} />}
      </FormField>
      <FormField form={form} name="homePoint">
        {(field) => <HomeField {...field} />}
      </FormField>
    </>
  );
}
