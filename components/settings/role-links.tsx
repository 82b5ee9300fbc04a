import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Building from "lucide-react-native/icons/building";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import ContactRound from "lucide-react-native/icons/contact-round";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { specialtyNames } from "@/components/credentials/wording";
import { SuspensionNote } from "@/components/organisations/suspension-note";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import type { ProfessionalProfile } from "@/shared/contracts/accounts";
import { formatCnpj } from "@/shared/rules/cnpj";

export function ProfessionalLinks({ profile }: { profile: ProfessionalProfile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.sections.work")}>
      <LinkRows>
        <LinkRow
          icon={BadgeCheck}
          label={t("settings.links.credentials")}
          onPress={() => router.push("/credentials")}
        />
        <LinkRow
          icon={SlidersHorizontal}
          label={t("settings.work.title")}
          description={`${specialtyNames(t, profile.specialties)} · ${profile.radiusKm}\u00a0km`}
          onPress={() => router.push("/work-preferences")}
        />
        <LinkRow icon={CalendarOff} label={t("busy.title")} onPress={() => router.push("/busy-hours")} />
        <LinkRow icon={Users} label={t("teams.mine.title")} onPress={() => router.push("/teams")} />
        <LinkRow icon={Mail} label={t("cover.offers.title")} onPress={() => router.push("/offers")} />
        <LinkRow
          icon={Wallet}
          label={t("settings.links.pixKey")}
          description={t(`common.pixKeyType.${profile.pixKeyType}`)}
          onPress={() => router.push("/pix-key")}
        />
        <LinkRow icon={CalendarClock} label={t("settings.links.history")} onPress={() => router.push("/history")} />
      </LinkRows>
    </Section>
  );
}

export function OrganisationLinks({ cnpj }: { cnpj: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SuspensionNote />
      <Section title={t("settings.sections.organisation")}>
        <LinkRows>
          <LinkRow
            icon={Building}
            label={t("settings.organisation.title")}
            description={`${t("organisations.cnpj")} ${formatCnpj(cnpj)}`}
            onPress={() => router.push("/settings/organisation")}
          />
          <LinkRow icon={ContactRound} label={t("teams.title")} onPress={() => router.push("/org/team")} />
          <LinkRow icon={MapPin} label={t("settings.links.sites")} onPress={() => router.push("/org/sites")} />
          <LinkRow icon={Users} label={t("settings.links.managers")} onPress={() => router.push("/org/managers")} />
          <LinkRow
            icon={CalendarClock}
            label={t("settings.links.history")}
            onPress={() => router.push("/org/history")}
          />
        </LinkRows>
      </Section>
    </>
  );
}
