import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { handOff } from "@/components/cover/hand-off";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatPhone } from "@/shared/rules/phone";

export function SiteLinks({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const { id, shift, contact } = allocation;
  return (
    <LinkRows>
      {contact.phone && (
        <LinkRow
          icon={Phone}
          label={t("attendance.links.call")}
          description={[contact.name, formatPhone(contact.phone)].filter(Boolean).join("\n")}
          onPress={() => handOff(`tel:${contact.phone}`)}
        />
      )}
      <LinkRow
        icon={MapPin}
        label={t("attendance.links.shift")}
        description={shift.site.address}
        onPress={() => router.push(`/shifts/${shift.id}`)}
      />
      <LinkRow
        icon={ListChecks}
        label={t("attendance.links.record")}
        description={t("attendance.links.recordHint")}
        onPress={() => router.push(`/allocations/${id}`)}
      />
    </LinkRows>
  );
}
