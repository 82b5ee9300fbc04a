import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IdentityStep } from "@/components/organisations/identity-step";
import { NewSiteSteps } from "@/components/organisations/new-site-steps";
import { SummaryStep } from "@/components/organisations/summary-step";
import { StepProgress } from "@/components/ui/step-progress";
import { useMe } from "@/hooks/accounts";

type Stage = "identity" | "site" | "summary";

const totalSteps = 4;

/** Each stage is saved as it ends, so after a restart the server's records say which one comes next. */
export default function OrganisationOnboarding(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const hasSite = organisation?.hasSite ?? false;
  const afterIdentity: Stage = hasSite ? "summary" : "site";
  const [chosenStage, setStage] = useState<Stage>();
  const stage = chosenStage ?? afterIdentity;
  const finish = (): void => router.replace("/");

  if (stage === "identity" || !organisation) {
    return (
      <IdentityStep
        progress={<StepProgress step={1} total={totalSteps} />}
        onRegistered={() => setStage(afterIdentity)}
        onJoined={finish}
      />
    );
  }
  if (stage === "site") {
    return (
      <NewSiteSteps
        title={t(hasSite ? "organisations.onboarding.anotherSiteTitle" : "organisations.onboarding.siteTitle")}
        firstStep={2}
        totalSteps={totalSteps}
        onBack={() => setStage(hasSite ? "summary" : "identity")}
        onSaved={() => setStage("summary")}
      />
    );
  }
  return (
    <SummaryStep
      progress={<StepProgress step={totalSteps} total={totalSteps} />}
      onEditIdentity={() => setStage("identity")}
      onAddSite={() => setStage("site")}
      onFinish={finish}
    />
  );
}
