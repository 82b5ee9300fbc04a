import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InviteButton } from "@/components/organisations/invite-button";
import { ManagerCard } from "@/components/organisations/manager-card";
import { ListScreen } from "@/components/ui/list-screen";
import { useManagers } from "@/hooks/organisations";

export default function ManagersScreen(): ReactElement {
  const { t } = useTranslation();
  const managers = useManagers();
  return (
    <ListScreen
      back
      title={t("organisations.managers.title")}
      subtitle={t("organisations.managers.subtitle")}
      query={managers}
      renderItem={(manager) => <ManagerCard key={manager.id} manager={manager} removable={managers.items.length > 1} />}
      empty={{ icon: Users, title: t("organisations.managers.emptyTitle") }}
      footer={<InviteButton />}
    />
  );
}
