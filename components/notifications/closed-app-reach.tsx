import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellOff from "lucide-react-native/icons/bell-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AvailableNow } from "@/components/notifications/available-now";
import { MailAlerts } from "@/components/notifications/mail-alerts";
import { Note } from "@/components/ui/note";
import { Section } from "@/components/ui/section";
import { useMe } from "@/hooks/accounts";
import { useBackgroundCheck, useHindrances } from "@/hooks/reach";

function BackgroundCheck(): ReactElement | null {
  const { t } = useTranslation();
  const state = useBackgroundCheck();
  if (!state) return null;
  const told = state === "on" ? (Platform.OS === "ios" ? "ios" : "android") : state;
  return (
    <Note
      icon={state === "on" ? RefreshCw : BellOff}
      title={t(`reach.check.${told}.title`)}
      text={t(`reach.check.${told}.text`)}
    />
  );
}

/** Says which ways of reaching a closed app this device has, and how quick each is. */
export function ClosedAppReach(): ReactElement {
  const { t } = useTranslation();
  const isProfessional = useMe().user.role === "professional";
  const { inexactAlarms, openSetting } = useHindrances();
  return (
    <Section title={t("reach.title")} subtitle={t("reach.subtitle")}>
      {isProfessional && <AvailableNow />}
      <BackgroundCheck />
      <MailAlerts />
      {isProfessional && inexactAlarms && (
        <Note
          tone="waiting"
          icon={AlarmClock}
          title={t("reach.inexactAlarms.title")}
          text={t("reach.inexactAlarms.text")}
          action={{ label: t("reach.inexactAlarms.action"), onPress: () => openSetting("inexactAlarms") }}
        />
      )}
    </Section>
  );
}
