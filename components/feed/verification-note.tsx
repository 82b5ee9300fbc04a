import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";

/** Why the professional cannot apply yet. Nothing once they are verified. */
export function VerificationNote(): ReactElement | null {
  const { t } = useTranslation();
  const { professional } = useMe();
  if (!professional || professional.verification === "verified") return null;
  const { credentialStatus } = professional;
  const state = credentialStatus === null || credentialStatus === "approved" ? "missing" : credentialStatus;
  return (
    <Note
      tone={state === "pending" ? "waiting" : "error"}
      text={t(`feed.verification.${state}.text`)}
      action={{ label: t(`feed.verification.${state}.action`), onPress: () => router.push("/credentials") }}
    />
  );
}
