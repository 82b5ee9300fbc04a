import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CredentialCard } from "@/components/credentials/credential-card";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { useCredentials } from "@/hooks/credentials";

export default function Credentials(): ReactElement {
  const { t } = useTranslation();
  const query = useCredentials();
  const suspension = query.data?.suspension;
  const items = query.data?.items ?? [];
  return (
    <ListScreen
      back
      title={t("credentials.title")}
      subtitle={t("credentials.subtitle")}
      header={suspension && <Note tone="error" title={t("credentials.suspended")} text={suspension.reason ?? ""} />}
      query={{ ...query, items }}
      renderItem={(credential) => (
        <CredentialCard credential={credential} locked={Boolean(suspension)} removable={items.length > 1} />
      )}
      empty={{ icon: BadgeCheck, title: t("credentials.emptyTitle"), text: t("credentials.emptyText") }}
      footer={
        !suspension && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t("credentials.add")}
            onPress={() => router.push("/credentials/new")}
          />
        )
      }
    />
  );
}
