import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RoleCards } from "@/components/accounts/role-cards";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { emailKeyboard, phoneKeyboard } from "@/components/forms/keyboards";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { View } from "@/components/ui/view";
import { useSignUp } from "@/hooks/accounts";
import type { ContractForm } from "@/hooks/contract-form";
import type { signUp } from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

export function SignUpForm({ form }: { form: ContractForm<Written<typeof signUp, "body">> }): ReactElement {
  const { t } = useTranslation();
  const role = useWatch({ control: form.control, name: "role" });
  const { mutateAsync, isPending } = useSignUp();
  const submit = form.submit((values) => mutateAsync(values));
  return (
    <>
      <FormField form={form} name="role">
        {({ value, onChange }) => <RoleCards value={value} onChange={onChange} />}
      </FormField>
      <Banner eyebrow={t("welcome.creating")} title={t(`welcome.roles.${role}.banner`)} />
      <View className="gap-4 rounded-card border border-hairline p-4">
        <FormText
          form={form}
          name="name"
          label={t("welcome.name")}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus("phone")}
        />
        <FormText
          form={form}
          name="phone"
          label={t("welcome.phone")}
          hint={t("welcome.phoneHint")}
          {...phoneKeyboard}
          onSubmitEditing={() => form.setFocus("email")}
        />
        <FormText
          form={form}
          name="email"
          label={t("welcome.email")}
          {...emailKeyboard}
          onSubmitEditing={() => form.setFocus("password")}
        />
        <FormText
          form={form}
          name="password"
          label={t("welcome.password")}
          hint={t("welcome.passwordHint")}
          password
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FormError form={form} />
        <Button label={t(`welcome.roles.${role}.submit`)} busy={isPending} onPress={submit} />
      </View>
    </>
  );
}
