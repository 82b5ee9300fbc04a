import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { phoneKeyboard } from "@/components/forms/keyboards";
import { SettingsForm } from "@/components/settings/settings-form";
import { RadioRows } from "@/components/ui/choice-rows";
import { Note } from "@/components/ui/note";
import { TextField } from "@/components/ui/text-field";
import { useMe } from "@/hooks/accounts";
import { keyAnswers, usePersonalDetails } from "@/hooks/personal-details";

export default function Details(): ReactElement {
  const { t } = useTranslation();
  const { user, professional } = useMe();
  const { form, save, needsReview, asksAboutKey, movesKey } = usePersonalDetails();
  return (
    <SettingsForm
      title={t("settings.details.title")}
      form={form}
      saveLabel={needsReview ? t("settings.details.saveAndReview") : undefined}
      save={save}
    >
      <FormText form={form} name="name" label={t("onboarding.name")} autoComplete="name" autoCapitalize="words" />
      {professional && <FormText form={form} name="cpf" label={t("onboarding.cpf")} inputMode="numeric" />}
      {needsReview && (
        <Note tone="waiting" title={t("onboarding.needsReview")} text={t("settings.details.reviewText")} />
      )}
      {asksAboutKey && (
        <FormField form={form} name="keyAnswer">
          {(field) => (
            <RadioRows
              {...field}
              label={t("onboarding.oldCpfKey.question")}
              options={keyAnswers.map((value) => ({
                value,
                label: t(`onboarding.oldCpfKey.${value}`),
                description: t(`onboarding.oldCpfKey.${value}Text`),
              }))}
            />
          )}
        </FormField>
      )}
      {movesKey && (
        <FormText
          form={form}
          name="password"
          label={t("payouts.key.password")}
          password
          autoComplete="current-password"
        />
      )}
      <FormText form={form} name="phone" label={t("onboarding.phone")} {...phoneKeyboard} />
      <TextField
        label={t("welcome.email")}
        hint={t("settings.details.emailHint")}
        value={user.email}
        editable={false}
      />
    </SettingsForm>
  );
}
