import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormText } from "@/components/forms/form-text";
import { phoneKeyboard } from "@/components/forms/keyboards";
import { SettingsForm } from "@/components/settings/settings-form";
import { Note } from "@/components/ui/note";
import { TextField } from "@/components/ui/text-field";
import { useMe } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { useUpdateMe } from "@/hooks/professional-profile";
import { personalFields } from "@/shared/contracts/professional-profile";
import { formatPhone } from "@/shared/rules/phone";

export default function Details(): ReactElement {
  const { t } = useTranslation();
  const { user, professional } = useMe();
  const update = useUpdateMe();
  const form = useContractForm(personalFields, { defaultValues: { name: user.name, phone: formatPhone(user.phone) } });
  const name = useWatch({ control: form.control, name: "name" });
  const needsReview = professional?.verification === "verified" && name.trim() !== user.name;
  return (
    <SettingsForm
      title={t("settings.details.title")}
      form={form}
      saveLabel={needsReview ? t("settings.details.saveAndReview") : undefined}
      save={(body) => update.mutateAsync({ body })}
    >
      <FormText form={form} name="name" label={t("onboarding.name")} autoComplete="name" autoCapitalize="words" />
      {needsReview && (
        <Note tone="waiting" title={t("settings.details.reviewTitle")} text={t("settings.details.reviewText")} />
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
