import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import KeyRound from "lucide-react-native/icons/key-round";
import Languages from "lucide-react-native/icons/languages";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InboxButton } from "@/components/notifications/inbox-button";
import { IdentityCard } from "@/components/settings/identity-card";
import { PrivacyLinks } from "@/components/settings/privacy-links";
import { OrganisationLinks, ProfessionalLinks } from "@/components/settings/role-links";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useMe } from "@/hooks/accounts";
import { refreshTopics } from "@/hooks/requests";

/** The Profile tab of every role. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { professional, organisation } = useMe();
  return (
    <Screen title={t("welcome.tabs.profile")} actions={<InboxButton />} onRefresh={() => refreshTopics(["me"])}>
      <IdentityCard />
      {professional && <ProfessionalLinks profile={professional} />}
      {organisation && <OrganisationLinks cnpj={organisation.cnpj} />}
      <Section title={t("settings.sections.account")}>
        <LinkRows>
          <LinkRow
            icon={UserRound}
            label={t("settings.details.title")}
            onPress={() => router.push("/settings/details")}
          />
          <LinkRow
            icon={Bell}
            label={t("notifications.choices.title")}
            onPress={() => router.push("/settings/notifications")}
          />
          <LinkRow
            icon={Languages}
            label={t("settings.appearance.title")}
            onPress={() => router.push("/settings/appearance")}
          />
          <LinkRow
            icon={KeyRound}
            label={t("accounts.password.title")}
            onPress={() => router.push("/settings/password")}
          />
        </LinkRows>
      </Section>
      <PrivacyLinks />
      <SignOutButton />
    </Screen>
  );
}
