import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CredentialEditor } from "@/components/credentials/credential-editor";
import { PendingScreen } from "@/components/ui/pending-screen";
import { useCredentials } from "@/hooks/credentials";
import type { Credential } from "@/shared/contracts/credentials";

/** Holds on to the credential as it was opened, since sending its successor takes it off the list. */
function Following({ found }: { found?: Credential }): ReactElement {
  const [earlier] = useState(found);
  return <CredentialEditor earlier={earlier} />;
}

export default function NewCredential(): ReactElement {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const query = useCredentials();
  if (!from || query.data) return <Following found={query.data?.items.find(({ id }) => id === from)} />;
  return <PendingScreen back title={t("credentials.title")} query={query} />;
}
