import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { codeKeyboard, emailKeyboard } from "@/components/forms/keyboards";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { useAskForResetCode, useResetPassword } from "@/hooks/account-settings";
import { useContractForm } from "@/hooks/contract-form";
import { resetCodeMinutes, resetPassword } from "@/shared/contracts/accounts";

export default function ForgotPassword(): ReactElement {
  const { t } = useTranslation();
  const [hasCode, setHasCode] = useState(false);
  const ask = useAskForResetCode();
  const reset = useResetPassword();
  const form = useContractForm(resetPassword.body, { defaultValues: { email: "", code: "", password: "" } });
  const submit = form.submit((values) => reset.mutateAsync(values));

  async function askForCode(): Promise<void> {
    form.clearErrors();
    if (ask.isPending || !(await form.trigger("email"))) return;
    ask.mutate(
      { body: { email: form.getValues("email") } },
      { onSuccess: () => setHasCode(true), onError: form.showFailure },
    );
  }

  return (
    <Screen back title={t("accounts.reset.title")} subtitle={t("accounts.reset.askText")}>
      <FormText
        form={form}
        name="email"
        label={t("welcome.email")}
        {...emailKeyboard}
        onSubmitEditing={hasCode ? () => form.setFocus("code") : askForCode}
      />
      {hasCode ? (
        <>
          {ask.data && <Note text={t(`accounts.reset.${ask.data.delivery}`, { minutes: resetCodeMinutes })} />}
          <FormText
            form={form}
            name="code"
            label={t("accounts.reset.code")}
            {...codeKeyboard}
            onSubmitEditing={() => form.setFocus("password")}
          />
          <FormText
            form={form}
            name="password"
            label={t("accounts.password.new")}
            hint={`${t("accounts.password.hint")} ${t("accounts.reset.signsOut")}`}
            password
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
          <FormError form={form} />
          <Button label={t("accounts.reset.save")} busy={reset.isPending} onPress={submit} />
          {ask.data?.delivery !== "operator" && (
            <Button variant="link" label={t("accounts.reset.askAgain")} busy={ask.isPending} onPress={askForCode} />
          )}
        </>
      ) : (
        <>
          <FormError form={form} />
          <Button label={t("accounts.reset.ask")} busy={ask.isPending} onPress={askForCode} />
          <Button variant="link" label={t("accounts.reset.haveCode")} onPress={() => setHasCode(true)} />
        </>
      )}
    </Screen>
  );
}
