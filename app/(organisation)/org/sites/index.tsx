import { router } from "expo-router";
import Hospital from "lucide-react-native/icons/hospital";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SiteCard } from "@/components/organisations/site-card";
import { Button } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { useSites } from "@/hooks/organisations";

export default function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const sites = useSites({ archived: true });
  const openFirst = [...sites.items].sort((a, b) => Number(a.archivedAt !== null) - Number(b.archivedAt !== null));
  return (
    <ListScreen
      back
      title={t("organisations.sites.title")}
      subtitle={t("organisations.sites.subtitle")}
      query={{ ...sites, items: openFirst }}
      renderItem={(site) => <SiteCard site={site} />}
      empty={{ icon: Hospital, title: t("organisations.sites.emptyTitle"), text: t("organisations.sites.emptyText") }}
      footer={<Button icon={Plus} label={t("organisations.sites.add")} onPress={() => router.push("/org/sites/new")} />}
    />
  );
}
