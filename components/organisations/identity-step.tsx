import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { JoinForm, RegisterForm } from "@/components/organisations/identity-forms";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { useMe, useSignOut } from "@/hooks/accounts";

const ways = ["create", "join"] as const;

interface IdentityStepProps {
  progress: ReactNode;
  onRegistered: () => void;
  onJoined: () => void;
}

export function IdentityStep({ progress, onRegistered, onJoined }: IdentityStepProps): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const { signOut, isPending } = useSignOut();
  const [way, setWay] = useState<(typeof ways)[number]>("create");

  return (
    <Screen
      above={progress}
      title={t("organisations.onboarding.identityTitle")}
      subtitle={t("organisations.onboarding.identityText")}
    >
      {!organisation && (
        <Segmented
          label={t("organisations.onboarding.way")}
          options={ways.map((value) => ({ value, label: t(`organisations.onboarding.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      {way === "create" ? <RegisterForm onDone={onRegistered} /> : <JoinForm onDone={onJoined} />}
      <Button variant="link" label={t("welcome.signOut")} busy={isPending} onPress={signOut} />
    </Screen>
  );
}
