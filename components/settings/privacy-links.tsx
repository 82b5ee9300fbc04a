import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { showToast } from "@/components/ui/toast";
import { useOpenPage } from "@/hooks/account-settings";
import { useDownload } from "@/hooks/downloads";
import { downloadMyData } from "@/shared/contracts/accounts";

export function PrivacyLinks(): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const { download, isPending } = useDownload(downloadMyData);
  return (
    <Section title={t("settings.sections.privacy")}>
      <LinkRows>
        <LinkRow icon={LifeBuoy} label={t("settings.links.help")} onPress={() => openPage("help")} />
        <LinkRow icon={ShieldCheck} label={t("settings.links.privacy")} onPress={() => openPage("privacy")} />
        <LinkRow
          icon={Download}
          label={t("settings.links.download")}
          description={isPending ? t("welcome.loading") : undefined}
          onPress={() => isPending || download({}, { onError: (message) => showToast(message, "error") })}
        />
        <LinkRow
          destructive
          icon={Trash}
          label={t("accounts.deletion.title")}
          onPress={() => router.push("/settings/delete")}
        />
      </LinkRows>
    </Section>
  );
}
