import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatPhone } from "@/shared/rules/phone";

/** Whom to call at the site, which is also the only way to cancel once confirmed. */
export function SiteContact({ allocation: { contact, status } }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const remarks = [
    contact.name && t("feed.confirmed.contact", { name: contact.name }),
    status === "confirmed" && t("feed.confirmed.cancelling"),
  ].filter(Boolean);
  return (
    <View className="gap-2">
      {contact.phone && (
        <Button
          small
          variant="secondary"
          icon={Phone}
          label={t("feed.confirmed.call", { phone: formatPhone(contact.phone) })}
          onPress={() => void Linking.openURL(`tel:${contact.phone}`)}
        />
      )}
      {remarks.length > 0 && (
        <Text variant="detail" tone="quiet" center>
          {remarks.join(" ")}
        </Text>
      )}
    </View>
  );
}
