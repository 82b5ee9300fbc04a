import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { emailKeyboard, phoneKeyboard } from "@/components/forms/keyboards";
import { PointPicker } from "@/components/places/point-picker";
import { Button } from "@/components/ui/button";
import { Chips } from "@/components/ui/chips";
import { CheckboxRows } from "@/components/ui/choice-rows";
import { Field } from "@/components/ui/field";
import { Note } from "@/components/ui/note";
import { Slider } from "@/components/ui/slider";
import { useMe } from "@/hooks/accounts";
import type { ProfileForm } from "@/hooks/professional-onboarding";
import { radiusLimitsKm } from "@/shared/contracts/professional-profile";
import { pixKeyTypes, specialties, type PixKeyType } from "@/shared/rules/vocabulary";

type Props = { form: ProfileForm };

const keyboards: Record<PixKeyType, Pick<TextInputProps, "inputMode" | "autoCapitalize" | "autoCorrect">> = {
  cpf: { inputMode: "numeric" },
  email: emailKeyboard,
  phone: phoneKeyboard,
  random: { autoCapitalize: "none", autoCorrect: false },
};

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
      <FormField form={form} name="pixKeyType">
        {({ error, ...field }) => (
          <Field label={t("onboarding.pixKeyType")} error={error}>
            <Chips
              {...field}
              label={t("onboarding.pixKeyType")}
              options={pixKeyTypes.map((value) => ({ value, label: t(`common.pixKeyType.${value}`) }))}
            />
          </Field>
        )}
      </FormField>
      <FormText form={form} name="pixKey" label={t("onboarding.pixKey")} {...keyboards[type]} />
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
