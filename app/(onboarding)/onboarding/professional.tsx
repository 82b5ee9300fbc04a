import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DocumentField } from "@/components/credentials/document-field";
import { RegistrationFields } from "@/components/credentials/registration-fields";
import { UploadProgress } from "@/components/credentials/upload-progress";
import { FormError } from "@/components/forms/form-error";
import { OnboardingSummary } from "@/components/onboarding/onboarding-summary";
import { AreaStep, PixStep, SpecialtiesStep, YouStep } from "@/components/onboarding/profile-steps";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { StepProgress } from "@/components/ui/step-progress";
import { useSignOut } from "@/hooks/accounts";
import { onboardingSteps, useProfessionalOnboarding } from "@/hooks/professional-onboarding";

export default function ProfessionalOnboarding(): ReactElement {
  const { t } = useTranslation();
  const onboarding = useProfessionalOnboarding(() => router.replace("/"));
  const { step, profile, credential, picker, back, next, finish, sending, progress } = onboarding;
  const { signOut, isPending } = useSignOut();

  const footer =
    step === "summary" ? (
      <>
        <FormError form={profile} />
        <FormError form={credential} />
        <UploadProgress progress={progress} />
        <Button label={t("credentials.form.send")} busy={sending} onPress={finish} />
      </>
    ) : (
      <Button label={t("onboarding.next")} onPress={next} />
    );

  return (
    <Screen
      key={step}
      above={<StepProgress step={onboardingSteps.indexOf(step) + 1} total={onboardingSteps.length} />}
      back={sending ? undefined : back}
      title={t(`onboarding.steps.${step}.title`)}
      subtitle={t(`onboarding.steps.${step}.text`)}
      footer={footer}
    >
      {step === "you" && <YouStep form={profile} />}
      {step === "you" && <Button variant="link" label={t("welcome.signOut")} busy={isPending} onPress={signOut} />}
      {step === "specialties" && <SpecialtiesStep form={profile} />}
      {step === "registration" && <RegistrationFields form={credential} />}
      {step === "document" && (
        <Note tone="reassurance" title={t("credentials.form.privateTitle")} text={t("credentials.form.privateText")} />
      )}
      {step === "document" && <DocumentField form={credential} picker={picker} />}
      {step === "pix" && <PixStep form={profile} />}
      {step === "area" && <AreaStep form={profile} />}
      {step === "summary" && <OnboardingSummary {...onboarding} />}
    </Screen>
  );
}
