import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Note } from "@/components/ui/note";

interface Props {
  viewer: "professional" | "manager";
  /** The professional's, for a manager. */
  name?: string | null;
  onRelease?: () => void;
}

/** For an allocation that no credential covers any more. */
export function UncoveredWarning({ viewer, name, onRelease }: Props): ReactElement {
  const { t } = useTranslation();
  const look = { tone: "error", icon: ShieldAlert, title: t("credentials.uncovered.title") } as const;
  if (viewer === "professional") {
    const action = { label: t("credentials.uncovered.open"), onPress: () => router.push("/credentials") };
    return <Note {...look} text={t("credentials.uncovered.own")} action={action} />;
  }
  return (
    <Note
      {...look}
      text={t("credentials.uncovered.other", { name: name || t("credentials.uncovered.person") })}
      action={onRelease && { label: t("credentials.uncovered.release"), onPress: onRelease }}
    />
  );
}

export function UncoveredBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="bad" icon={ShieldAlert} label={t("credentials.uncovered.title")} />;
}
