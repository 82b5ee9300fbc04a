import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FarewellNote } from "@/components/accounts/farewell-note";
import { LanguageSwitch } from "@/components/accounts/language-switch";
import { SignInForm } from "@/components/accounts/sign-in-form";
import { SignUpForm } from "@/components/accounts/sign-up-form";
import { SampleAccounts } from "@/components/demo/sample-accounts";
import { Mark } from "@/components/ui/mark";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useServerMode } from "@/hooks/connection";
import { useContractForm } from "@/hooks/contract-form";
import { signIn, signUp } from "@/shared/contracts/accounts";

const modes = ["signIn", "signUp"] as const;
type Mode = (typeof modes)[number];

export default function Welcome(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<Mode>("signIn");
  const isDemo = useServerMode() === "demo";
  // Both forms live here, so that switching between them loses nothing typed.
  const signInForm = useContractForm(signIn.body, { defaultValues: { email: "", password: "" } });
  const signUpForm = useContractForm(signUp.body, {
    defaultValues: { role: "professional", name: "", phone: "", email: "", password: "" },
  });

  function switchTo(next: Mode): void {
    if (next === mode) return;
    if (next === "signUp") signUpForm.setValue("email", signInForm.getValues("email"));
    else signInForm.setValue("email", signUpForm.getValues("email"));
    setMode(next);
  }

  return (
    <Screen>
      <View className="w-full max-w-sheet gap-4 self-center px-1">
        <LanguageSwitch />
        <View className="items-center gap-2">
          <Mark size={isDemo ? 56 : 88} />
          <Text variant="title" center>
            {t("common.appName")}
          </Text>
          <Text variant="caps" tone="gold" center>
            {t("welcome.slogan")}
          </Text>
        </View>
        <FarewellNote />
        {isDemo && <SampleAccounts />}
        <Text tone="quiet" center>
          {t(isDemo ? "demo.ownAccount" : "welcome.instruction")}
        </Text>
        <Segmented
          label={t("welcome.mode.label")}
          options={modes.map((value) => ({ value, label: t(`welcome.mode.${value}`) }))}
          value={mode}
          onChange={switchTo}
        />
        {mode === "signIn" ? <SignInForm form={signInForm} /> : <SignUpForm form={signUpForm} />}
      </View>
    </Screen>
  );
}
