import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { emailKeyboard } from "@/components/forms/keyboards";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { View } from "@/components/ui/view";
import { useSignIn } from "@/hooks/accounts";
import type { ContractForm } from "@/hooks/contract-form";
import type { signIn } from "@/shared/contracts/accounts";
import type { Written } from "@/shared/contracts/route";

export function SignInForm({ form }: { form: ContractForm<Written<typeof signIn, "body">> }): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useSignIn();
  const submit = form.submit((values) => mutateAsync(values));
  return (
    <>
      <Banner eyebrow={t("welcome.welcomeBack")} title={t("welcome.signInBanner")} />
      <View className="gap-4 rounded-card border border-hairline p-4">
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
          password
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FormError form={form} />
        <Button label={t("welcome.signIn")} busy={isPending} onPress={submit} />
        <Button variant="link" label={t("welcome.forgotPassword")} onPress={() => router.push("/forgot-password")} />
      </View>
    </>
  );
}
