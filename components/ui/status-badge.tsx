import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "./badge";
import { isKnownStatus, statusTone } from "./status-tone";

/** `label` replaces the status's usual word where a screen has a more exact one. */
export function StatusBadge({ status, label }: { status: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  const word = isKnownStatus(status) ? t(`common.status.${status}`) : status.replaceAll("_", " ");
  return (
    <Badge label={label ?? word} tone={statusTone(status)} icon={status === "verified" ? BadgeCheck : undefined} />
  );
}
