import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { handOff } from "@/components/cover/hand-off";
import { Button } from "@/components/ui/button";
import { View } from "@/components/ui/view";
import { formatPhone, isMobile } from "@/shared/rules/phone";

/** Hands a professional's phone to the dialler or to WhatsApp. It draws nothing when the manager may not see it. */
export function ContactButtons({ name, phone }: { name: string | null; phone?: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        small
        variant="secondary"
        icon={Phone}
        className="grow"
        label={formatPhone(phone)}
        spokenLabel={t("cover.contact.call", { name, phone: formatPhone(phone) })}
        onPress={() => handOff(`tel:${phone}`)}
      />
      {isMobile(phone) && (
        <Button
          small
          variant="secondary"
          icon={MessageCircle}
          className="grow"
          label={t("cover.contact.whatsApp")}
          spokenLabel={t("cover.contact.whatsAppNamed", { name })}
          onPress={() => handOff(`https://wa.me/${phone.slice(1)}`)}
        />
      )}
    </View>
  );
}
