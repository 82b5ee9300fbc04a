import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Attention } from "@/components/earnings/attention";
import { FetchedAt } from "@/components/earnings/fetched-at";
import { Overview } from "@/components/earnings/overview";
import { InboxButton } from "@/components/notifications/inbox-button";
import { IconButton } from "@/components/ui/icon-button";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useEarnings } from "@/hooks/earnings";
import { refreshTopics } from "@/hooks/requests";

export default function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useEarnings();
  return (
    <Screen
      title={t("earnings.title")}
      subtitle={t("earnings.subtitle")}
      actions={
        <>
          <IconButton icon={History} label={t("earnings.history.link")} onPress={() => router.push("/history")} />
          <InboxButton />
        </>
      }
      onRefresh={() => refreshTopics(["earnings", "payouts", "allocations"])}
    >
      <FetchedAt query={query} />
      <Attention />
      <Loaded query={query}>{(earnings) => <Overview earnings={earnings} />}</Loaded>
    </Screen>
  );
}
