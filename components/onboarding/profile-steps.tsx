import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { phoneKeyboard } from "@/components/forms/keyboards";
import { PixKeyFields } from "@/components/payouts/pix-key-fields";
import { PointPicker } from "@/components/places/point-picker";
import { Button } from "@/components/ui/button";
import { CheckboxRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { Slider } from "@/components/ui/slider";
import { useMe } from "@/hooks/accounts";
import type { ProfileForm } from "@/hooks/professional-onboarding";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";
import { specialties } from "@/shared/rules/vocabulary";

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
  const { t } = useTranslation();
  const options = specialties.map((value) => ({
    value,
    label: t(`common.specialty.${value}`),
    description: t(`onboarding.needs.${value}`),
  }));
  return (
    <FormField form={form} name="specialties">
      {(field) => <CheckboxRows {...field} label={t("onboarding.specialties")} options={options} />}
    </FormField>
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
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="radiusKm">
        {(field) => (
          <Slider {...field} {...radiusLimitsKm} label={t("onboarding.radius")} format={(km) => `${km} km`} />
        )}
      </FormField>
      <Note tone="reassurance" text={t("onboarding.homeText")} />
      <FormField form={form} name="homePoint">
        {(field) => <PointPicker {...field} label={t("onboarding.home")} />}
      </FormField>
    </>
  );
}
