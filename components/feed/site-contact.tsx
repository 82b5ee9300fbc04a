import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CantCome } from "@/components/cover/cant-come";
import { handOff } from "@/components/cover/hand-off";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatPhone } from "@/shared/rules/phone";

/** The two ways to reach the site once confirmed: by phone, or by saying that she can't come. */
export function SiteContact({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const { contact } = allocation;
  return (
    <View className="gap-2">
      {contact.phone && (
        <Button
          small
          variant="secondary"
          icon={Phone}
          label={t("feed.confirmed.call", { phone: formatPhone(contact.phone) })}
          onPress={() => handOff(`tel:${contact.phone}`)}
        />
      )}
      {contact.name ? (
        <Text variant="detail" tone="quiet" center>
          {t("feed.confirmed.contact", { name: contact.name })}
        </Text>
      ) : null}
      <CantCome allocation={allocation} />
    </View>
  );
}
