import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("welcome.notFound.title")}>
      <EmptyState
        icon={Compass}
        title={t("welcome.notFound.lead")}
        text={t("welcome.notFound.text")}
        action={{ label: t("welcome.backHome"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
